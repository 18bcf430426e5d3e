/** @import { PushMessage } from '@rackyield/core' */

/**
 * @typedef {object} PushRequest
 * @property {string} pushToken
 * @property {'production' | 'sandbox'} [apnsEnvironment] Required for APNs.
 * @property {'data' | 'notification'} [fcmMessageType] `data` if omitted.
 * @property {PushMessage} message
 * @property {string} collapseId A notification replaces an earlier one with the same value.
 * @property {Date} expiresAt
 */

/**
 * `retry` covers transient failures and configuration errors. `rejected` means that the message is
 * malformed and the token is still valid. `reason` never contains a token or a credential.
 * @typedef {{ outcome: 'sent' }
 *   | { outcome: 'invalid_token', reason: string, invalidatedAt?: Date }
 *   | { outcome: 'retry', reason: string, retryAfterMs?: number }
 *   | { outcome: 'rejected', reason: string }} PushResult
 */

/**
 * @typedef {object} PushSender
 * @property {(request: PushRequest) => Promise<PushResult>} send Never rejects.
 * @property {() => Promise<void>} close
 */

export {};
