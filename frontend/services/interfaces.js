/**
 * The services that an entry point passes to `<App services={...} />`.
 * @import { MarketplaceClient } from '@rackyield/core'
 * @import { components } from './api'
 */

/**
 * @typedef {object} Services
 * @property {{ now: () => Date }} clock
 * @property {KeyValueStorage} storage
 * @property {Keychain} keychain
 * @property {Network} network
 * @property {MarketplaceClient} marketplace
 * @property {NotificationServer} notificationServer
 * @property {() => string} createInstallationToken Returns 256 random bits as 64 hex digits.
 * @property {Billing} billing
 * @property {PushGateway} pushGateway
 * @property {LocalNotifier} localNotifier
 * @property {Documents} documents
 * @property {Widgets} widgets
 * @property {(theme: 'system' | 'light' | 'dark') => void} applyNativeTheme For the keyboard, pickers and share sheet.
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {string} [supportEmail] The contact address in Help.
 */

/**
 * The subset of AsyncStorage that the app uses.
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<[string, string | null][]>} multiGet
 * @property {(entries: [string, string][]) => Promise<void>} multiSet
 * @property {(keys: string[]) => Promise<void>} multiRemove
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} readKey Null when absent; rejects while locked.
 * @property {(apiKey: string) => Promise<void>} saveKey
 * @property {() => Promise<void>} deleteKey
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isConnected: boolean) => void) => () => void} onChange
 */

/**
 * Every method takes the installation token first and rejects with a `NotificationServerError`.
 * @typedef {object} NotificationServer
 * @property {(token: string, request: components['schemas']['RegistrationRequest']) => Promise<components['schemas']['Registration']>} putRegistration
 * @property {(token: string) => Promise<components['schemas']['Registration'] | null>} getRegistration Null without a registration.
 * @property {(token: string, options?: { keepHistory?: boolean }) => Promise<void>} deleteRegistration Also erases activity and uptime, unless `keepHistory` is set.
 * @property {(token: string) => Promise<components['schemas']['SubscriptionCheck']>} checkSubscription Ends the registration if the store confirms a lapse.
 * @property {(token: string, request: components['schemas']['AcknowledgementRequest']) => Promise<void>} acknowledgeIncidents
 * @property {(token: string) => Promise<void>} sendTestAlert
 * @property {(token: string, query: { month: string, machineId?: string, includeSlots?: boolean }) => Promise<components['schemas']['MonthlyUptime']>} getUptime
 * @property {(token: string, query: { range: import('@rackyield/core').HistoryRange, machineId?: string }) => Promise<components['schemas']['MachineHistory' | 'FleetHistory']>} getHistory
 * @property {(token: string) => Promise<components['schemas']['ProblemList']>} getProblems
 * @property {(token: string, query: { machineId?: string, cursor?: string, limit?: number }) => Promise<components['schemas']['EventPage']>} getEvents
 */

/**
 * @typedef {{ store: 'app_store', signedTransaction: string, environment: 'Production' | 'Sandbox' }
 *   | { store: 'play_store', purchaseToken: string }} ProofOfPurchase
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} premium
 * @property {string | null} expiresAt End of the paid or grace period; Google Play reports none.
 * @property {boolean | null} willRenew
 * @property {boolean} inGracePeriod
 * @property {boolean} [isPurchasePending] Only Google Play reports it.
 * @property {'store' | 'demo'} source
 * @property {ProofOfPurchase | null} proof
 */

/**
 * Each method rejects when the store does not answer, which never means the free plan.
 * @typedef {object} Billing
 * @property {() => Promise<string>} getPrice The store's formatted monthly price.
 * @property {() => Promise<{ outcome: 'purchased' | 'cancelled' | 'pending', entitlement: Entitlement | null }>} subscribe
 *   `entitlement` is set when the outcome is `purchased`.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<void>} manageSubscription Opens the store's subscription page.
 * @property {(listener: () => void) => () => void} onChange Reports a change made outside the app.
 */

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {{ kind: string, machineId?: string, machineIds?: string[], isMachineListTruncated?: boolean }} data `machineIds` are the outages that it reports.
 * @property {boolean} [silent]
 * @property {boolean} [isUrgent]
 */

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<{ pushToken: string, platform: 'ios' | 'android', apnsEnvironment?: 'production' | 'sandbox', fcmMessageType?: 'data' | 'notification' }>} getToken
 * @property {(listener: () => void) => () => void} onTokenChange
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Foreground delivery.
 * @property {(listener: (data: PushMessage['data']) => void) => () => void} onOpen Reports each tap
 *   on a notification or its "I'm on it" action once, including the tap that launched the app.
 * @property {() => Promise<'allowed' | 'blocked' | 'unsupported'>} getUrgentAlertAccess Whether
 *   time-sensitive pushes override Do Not Disturb. iOS does not report it, and gives `unsupported`.
 * @property {() => Promise<void>} openUrgentAlertSettings Opens the system setting for that.
 * @property {() => Promise<void>} clearNotifications Removes every delivered notification.
 * @property {() => Promise<void>} stopPushes Unregisters the phone from the push service, until the
 *   next `getToken`.
 */

/**
 * @typedef {object} LocalNotifier
 * @property {(message: PushMessage) => Promise<void>} show
 * @property {() => Promise<void>} dismissAll
 * @property {(listener: (data: PushMessage['data']) => void) => () => void} onOpen
 */

/**
 * @typedef {object} Documents
 * @property {(document: { html: string, fileName: string }) => Promise<string>} createPdf Returns the file's URI.
 * @property {(document: { text: string, fileName: string }) => Promise<string>} createTextFile Returns the file's URI.
 * @property {(file: { uri: string, format: 'pdf' | 'csv' }) => Promise<void>} share
 * @property {() => Promise<void>} deleteAll Deletes every exported file.
 */

/**
 * @typedef {object} Widgets
 * @property {(snapshot: object) => Promise<void>} publish Stores the snapshot and redraws.
 */

/**
 * @typedef {object} DatePickerProps
 * @property {string} label
 * @property {string} value `YYYY-MM-DD`.
 * @property {string} maximumDate `YYYY-MM-DD`.
 * @property {(date: string) => void} onChange
 */

export {};
