import { expect } from '@playwright/test';
import { captureScreen } from './captureScreen.js';

/** Waits until `text` is visible, then captures the screen as `name`. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
