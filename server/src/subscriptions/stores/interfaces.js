/**
 * `not_entitled`: the subscription exists and has ended. `invalid`: the proof is forged, unknown to
 * the store or for another product. `unavailable`: the store gave no usable answer, which includes
 * configuration errors. `reference` is JSON for `checkSubscription`; it may contain a purchase
 * token. `subscriptionId` is constant across renewals and contains no secret.
 * @typedef {{ status: 'entitled', reference: object, subscriptionId: string, entitledUntil: Date }
 *   | { status: 'not_entitled' }
 *   | { status: 'invalid' }
 *   | { status: 'unavailable', reason: string }} SubscriptionResult
 */

/**
 * Neither method rejects.
 * @typedef {object} StoreVerifier
 * @property {(proof: object) => Promise<SubscriptionResult>} verifyProof
 * @property {(reference: object) => Promise<SubscriptionResult>} checkSubscription
 */

export {};
