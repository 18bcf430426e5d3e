import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '@playwright/test';
import { writeContactSheet } from './writeContactSheet.js';

const MAX_FULL_HEIGHT = 3000;
const LARGEST_TEXT_SCALE = 1.6;
const STABLE_FRAME_COUNT = 10;
const MAX_FRAME_COUNT = 90;
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

const PORTRAIT = { name: 'portrait', width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LANDSCAPE = {
  name: 'landscape',
  width: 844,
  height: 390,
  insets: { left: 47, right: 47, bottom: 21 },
};
const DEFAULT_VARIANTS = [
  { ...PORTRAIT, colorScheme: 'dark' },
  { ...PORTRAIT, colorScheme: 'light' },
  { ...PORTRAIT, name: 'full', colorScheme: 'dark', isFullHeight: true },
  { ...LANDSCAPE, colorScheme: 'dark' },
  { ...LANDSCAPE, colorScheme: 'light' },
];
const ADDITIONAL_VARIANTS = [
  { name: 'small', width: 320, height: 568, insets: { top: 20 }, colorScheme: 'dark' },
  { ...PORTRAIT, name: 'large', width: 430, height: 932, colorScheme: 'light' },
  {
    name: 'tablet',
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
    colorScheme: 'dark',
  },
  { ...PORTRAIT, name: 'largest-text', colorScheme: 'light', textScale: LARGEST_TEXT_SCALE },
];

/**
 * Writes the page's current state to `screenshots/<name>/<variant>.png` for each size and theme,
 * and all variants side by side to `screenshots/<name>.png`. Restores the viewport afterwards.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function captureScreen(page, name) {
  const { config, project } = test.info();
  const outputDirectory = path.join(path.dirname(config.configFile), 'screenshots', name);
  await mkdir(outputDirectory, { recursive: true });
  const variants = [
    ...DEFAULT_VARIANTS,
    ...(process.env.SCREENSHOT_SIZES === 'all' ? ADDITIONAL_VARIANTS : []),
  ];
  const initialVariant = { ...page.viewportSize(), colorScheme: project.use.colorScheme };
  const session = await page.context().newCDPSession(page);
  const images = [];
  for (const variant of variants) {
    await applyVariant(page, session, variant);
    if (variant.isFullHeight) await expandViewport(page, variant);
    const label = `${variant.name}-${variant.colorScheme}`;
    const png = await page.screenshot();
    await writeFile(path.join(outputDirectory, `${label}.png`), png);
    images.push({ ...variant, label, png });
  }
  await applyVariant(page, session, initialVariant);
  await session.detach();
  await writeContactSheet(page.context().browser(), images, `${outputDirectory}.png`);
}

async function applyVariant(page, session, { width, height, colorScheme, insets, textScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { ...NO_INSETS, ...insets },
  });
  await waitForStableLayout(page);
  if (await page.evaluate(scaleText, textScale)) await waitForStableLayout(page);
}

async function expandViewport(page, { width, height }) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) =>
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
  await waitForStableLayout(page);
}

// Bounded, because a spinner or a skeleton changes the page on every frame.
function waitForStableLayout(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrameCount; frame += 1) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
        if (unchangedFrameCount >= stableFrameCount) break;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

// Runs in the page. Widgets and icons (private-use glyphs) keep their size, as on a phone.
// Returns whether any element changed.
function scaleText(scale) {
  const previousStyles = globalThis.unscaledTextStyles ?? new Map();
  previousStyles.forEach((style, element) => Object.assign(element.style, style));
  globalThis.unscaledTextStyles = new Map();
  if (scale === 1) return previousStyles.size > 0;

  const hasText = (element) =>
    [...element.childNodes].some((node) => /[^\s\p{Co}]/u.test(node.nodeValue ?? ''));
  const measurements = [...document.body.querySelectorAll('*:not(script, style)')]
    .filter((element) => element.matches('input') || hasText(element))
    .filter((element) => !element.closest('[data-testid^="widget-"]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, sizes: { fontSize, lineHeight } };
    });
  for (const { element, sizes } of measurements) {
    const { fontSize, lineHeight } = element.style;
    globalThis.unscaledTextStyles.set(element, { fontSize, lineHeight });
    for (const [property, size] of Object.entries(sizes)) {
      if (size.endsWith('px')) element.style[property] = `${parseFloat(size) * scale}px`;
    }
  }
  return true;
}
