import { MarketplaceError } from '@rackyield/core';

/** An empty machine list that follows one with machines, and that no second response confirms yet. */
export class EmptyListError extends MarketplaceError {
  constructor() {
    super({ kind: 'transient', status: 200, reason: 'body.machines is unexpectedly empty' });
  }
}
