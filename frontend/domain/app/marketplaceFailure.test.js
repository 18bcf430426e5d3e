import { MarketplaceError } from '@rackyield/core';
import { describeMarketplaceError } from './marketplaceFailure';

test.each([
  [true, 'Vast.ai is not responding'],
  [false, 'No connection'],
])('a request without a response and with isTimeout=%s reads "%s"', (isTimeout, expectedTitle) => {
  const error = new MarketplaceError({ kind: 'transient', isTimeout });

  expect(describeMarketplaceError(error).title).toBe(expectedTitle);
});
