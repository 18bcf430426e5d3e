import { expect, generateMachineRows, test, TEST_KEYS } from '../support/browser/fixtures.js';
import {
  chooseView,
  dragOnto,
  getMachineItem,
  longPress,
  searchFleet,
} from '../support/browser/fleet.js';

// The grid positions cards with transforms, so the document's order says nothing.
async function expectFirstMachine(page, expectedName) {
  const getFirstLabel = () =>
    page
      .getByRole('button', { name: /, (Running|Stopped|Offline|.*locked)/ })
      .evaluateAll((items) => {
        const getOffset = (item) => item.getBoundingClientRect().y + item.getBoundingClientRect().x;
        return items.sort((first, second) => getOffset(first) - getOffset(second))[0]?.ariaLabel;
      });
  await expect.poll(getFirstLabel).toMatch(new RegExp(`^${expectedName}, `));
}

async function dragSecondCardToTop(page) {
  // The grid accepts a drag once it has measured its cards and positioned them absolutely.
  const isPositioned = (item) => Boolean(item.closest('[style*="position: absolute"]'));
  await expect.poll(() => getMachineItem(page, 'atlas-02').evaluate(isPositioned)).toBe(true);
  await dragOnto(page, getMachineItem(page, 'atlas-02'), getMachineItem(page, 'atlas-01'));
}

test('a rejected key can be corrected to sign in', async ({ app, page }) => {
  await app.open();
  await app.submitKey('not-a-key');
  await expect(page.getByText('Key rejected')).toBeVisible();

  await app.submitKey(`Bearer ${TEST_KEYS.fleet} `);

  await expect(page.getByText('8/8 rented')).toBeVisible();
});

test('a restart draws the cached fleet before any response', async ({ app, page, backend }) => {
  await app.signIn();
  await expect(page.getByText('8/8 rented')).toBeVisible();
  backend.marketplace.holdResponses();

  await page.reload();

  await expect(page.getByText('8/8 rented')).toBeVisible();
});

for (const [orientation, viewport] of Object.entries({
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
})) {
  test(`a drag in ${orientation} reorders and survives a restart`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.signInAsPremium();
    await expect(page.getByText('4 of 6 running')).toBeVisible();

    await dragSecondCardToTop(page);
    await expectFirstMachine(page, 'atlas-02');
    await page.reload();

    await expectFirstMachine(page, 'atlas-02');
  });
}

test('a cancelled change of the live machine moves the card back', async ({ app, page }) => {
  await app.signIn();
  await dragSecondCardToTop(page);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expectFirstMachine(page, 'atlas-01');
});

test('a drag in the Reorder list reorders 600 machines', async ({ app, page, backend }) => {
  const [firstRow, secondRow] = backend.marketplace.getMachineRows(TEST_KEYS.large);
  await app.signInAsPremium(TEST_KEYS.large);
  await expect(page.getByText('GPUs rented')).toBeVisible();
  await longPress(page, getMachineItem(page, secondRow.hostname));
  await page.mouse.up();

  await dragOnto(
    page,
    page.getByLabel(`${secondRow.hostname}, position 2`),
    page.getByLabel(`${firstRow.hostname}, position 1`),
  );

  await expect(page.getByLabel(`${secondRow.hostname}, position 1`)).toBeVisible();
});

for (const [machineCount, pressedPosition] of [
  [6, 6],
  [9, 6],
  [14, 12],
]) {
  test(`Reorder opened from row ${pressedPosition} of ${machineCount} saves a drag where it ends`, async ({
    app,
    page,
    backend,
  }) => {
    const machines = generateMachineRows({ machineCount, seed: 7 });
    const { hostname } = machines[pressedPosition - 1];
    const targetPosition = pressedPosition - 4;
    backend.marketplace.addAccount({ apiKey: 'test-reorder', machines });
    await app.signInAsPremium('test-reorder');
    await chooseView(page, 'Compact');
    await longPress(page, getMachineItem(page, hostname));
    await page.mouse.up();

    await dragOnto(
      page,
      page.getByLabel(`${hostname}, position ${pressedPosition}`),
      page.getByLabel(new RegExp(`, position ${targetPosition}$`)),
    );

    await expect(page.getByLabel(`${hostname}, position ${targetPosition}`)).toBeVisible();
  });
}

test('Reorder opens at a machine far down the list', async ({ app, page, backend }) => {
  const { hostname } = backend.marketplace.getMachineRows(TEST_KEYS.large)[499];
  await app.signInAsPremium(TEST_KEYS.large);
  await searchFleet(page, hostname);

  await longPress(page, getMachineItem(page, hostname));
  await page.mouse.up();

  await expect(page.getByLabel(`${hostname}, position 500`)).toBeInViewport();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1366, height: 1024 },
]) {
  test(`scrolling 600 machines ${viewport.width} wide mounts at most 40 cards`, async ({
    app,
    page,
    backend,
  }) => {
    const machines = generateMachineRows({ machineCount: 600, seed: 7 });
    backend.marketplace.addAccount({ apiKey: 'test-scroll', machines });
    await page.setViewportSize(viewport);
    await app.signInAsPremium('test-scroll');
    await expect(page.getByText('GPUs rented')).toBeVisible();

    const cards = page.getByTestId('machine-card');
    const cardCounts = [];
    async function scrollAndGetLastNumber() {
      // Not the wheel: react-native-web extends the list in idle time, which wheel input withholds.
      await cards.evaluateAll((elements) => elements.at(-1).scrollIntoView({ block: 'end' }));
      const texts = await cards.allInnerTexts();
      cardCounts.push(texts.length);
      // A generated hostname ends in the machine's position.
      return Number(texts.at(-1).match(/-(\d{3})/)[1]);
    }

    await expect
      .poll(scrollAndGetLastNumber, { intervals: [50], timeout: 60_000 })
      .toBeGreaterThan(60);

    expect(Math.max(...cardCounts)).toBeLessThanOrEqual(40);
  });
}

test('search results beyond the first screen are reached by scrolling', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.large);
  await searchFleet(page, 'rtx');
  const rows = page.getByTestId('machine-row');
  const seenTexts = new Set();

  async function scrollAndCountRows() {
    await rows.evaluateAll((elements) => elements.at(-1).scrollIntoView({ block: 'start' }));
    (await rows.allInnerTexts()).forEach((text) => seenTexts.add(text));
    return seenTexts.size;
  }

  await expect.poll(scrollAndCountRows, { intervals: [50], timeout: 60_000 }).toBeGreaterThan(60);
});

test('the chosen theme overrides the system’s and survives a restart', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(15, 23, 42)',
  );
});
