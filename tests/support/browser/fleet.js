const LONG_PRESS_DURATION_MS = 900;
const DROP_DELAY_MS = 500;

/** Returns the card or row of a machine. `namePattern` is regular expression source. */
export function getMachineItem(page, namePattern) {
  return page.getByRole('button', { name: new RegExp(`^${namePattern}, `) });
}

/** Opens the Fleet screen's search and enters `query`. */
export async function searchFleet(page, query) {
  await page.getByLabel('Search', { exact: true }).click();
  await page.getByLabel('Search machines').fill(query);
}

/** Selects options of Fleet's view menu by their labels, and closes it. */
export async function chooseView(page, ...labels) {
  await page.getByLabel('View options').click();
  for (const name of labels) {
    await page.getByRole(name === 'Group by site' ? 'switch' : 'radio', { name }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Presses an element and holds it; the caller releases the mouse. */
export async function longPress(page, locator) {
  await locator.hover();
  await page.mouse.down();
  // The duration is the gesture itself, not a wait for a result.
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
}

/** Long-presses `source` and drops it on `target`. */
export async function dragOnto(page, source, target) {
  await longPress(page, source);
  await page.mouse.move(...(await getCenter(target)), { steps: 20 });
  await page.waitForTimeout(DROP_DELAY_MS);
  await page.mouse.up();
}

/** Deletes the app's cached responses and keeps its other records. */
export function removeCachedResponses(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('rackyield.cache.'))
      .forEach((key) => localStorage.removeItem(key)),
  );
}
