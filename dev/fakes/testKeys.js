/** API keys of the fake marketplace's built-in accounts. */
export const TEST_KEYS = {
  fleet: 'test-fleet',
  quirks: 'test-quirks',
  empty: 'test-empty',
  noBilling: 'test-no-billing',
  noMachineRead: 'test-no-machine-read',
  twoFactor: 'test-two-factor',
  sites: 'test-sites',
  large: 'test-large',
  new: 'test-new',
};

export const TEST_KEY_DESCRIPTIONS = {
  fleet: 'Six varied machines, one offline',
  quirks: 'Incomplete and irregular rows and earnings',
  empty: 'No machines',
  noBilling: 'No billing permission',
  noMachineRead: 'No machine permission',
  twoFactor: 'Requires two-factor authentication',
  sites: '25 machines in Berlin and Helsinki',
  large: '600 machines',
  new: 'One new machine, no earnings yet',
};
