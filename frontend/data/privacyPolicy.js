/**
 * The retention periods are those of `server/src/jobs/pruneExpiredData.js`.
 * @type {import('@/components/legal/LegalDocument').LegalText}
 */
export const PRIVACY_POLICY = {
  title: 'Privacy',
  subtitle: 'No account, no ads, no tracking',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Your Vast.ai API key is kept in the phone’s secure storage. The app sends it to Vast.ai to read your machines, earnings, payouts and market prices, and to our server only if you turn on alerts.',
        'The app also keeps your latest machine, earnings and payout data, uptime, recent activity, machine order, nicknames, sites, costs and settings. Widgets show part of this data on your home screen.',
        'Your balance, earnings, payouts, costs and business details are never sent to our server. A statement leaves your phone only when you share it.',
      ],
    },
    {
      heading: 'On our server, if you turn on alerts',
      paragraphs: [
        'To check your machines while your phone sleeps, the server stores your API key, your phone’s notification token and the store’s reference for your subscription, all encrypted.',
        'It also stores a random identifier for this installation, whether the phone uses iOS or Android, your alert settings and time zone, and your machines’ IDs, names, latest state and activity. It stores your nicknames and sites so that alerts can use their names.',
        'For each machine it records a history of uptime, occupancy, temperature, reliability, listed price and GPU model. This history holds no earnings and no addresses.',
        'The server uses your key only to read your machine list. It sees your IP address when the app connects, uses it to limit abuse, and does not store it.',
      ],
    },
    {
      heading: 'Who else receives data',
      paragraphs: [
        'Vast.ai receives your key with each request. Apple or Google delivers your alerts, so their text, with machine names, nicknames and site names, passes through them.',
        'Apple or Google also takes your payment and tells us whether your subscription is active. We never see your name or payment details. We do not sell data or use it for advertising.',
      ],
    },
    {
      heading: 'How long the server keeps it',
      paragraphs: [
        'Activity is kept for 90 days. Uptime and history are kept by machine ID: hour by hour for 35 days, and day by day for the current month and the 24 before it. For a machine that you no longer have, they are deleted about 30 days after it was last checked.',
        'Your key is deleted at once when you replace it, when Vast.ai no longer accepts it, and when Premium ends or cannot be confirmed for three days. When alerts end, your notification token, settings, nicknames and sites are deleted too. An alert that cannot be delivered is kept for up to 3 days.',
        'Your activity, uptime and history outlast the key by up to 90 days, with one-way fingerprints of this installation and its notification token, so a new key of the same account or a new subscription finds them. Another account’s key cannot see them, and is sent to the server only if you turn alerts on again.',
        'Turning every alert off keeps your key, so that Activity and uptime continue. A key that several phones use is deleted with the last of them.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Sign out in Settings deletes all your data from the phone and the server. Stop checking, in Alerts, deletes your key from the server, and your activity, uptime and history from both. A machine’s uptime and history stay on the server while another phone still uses them. After a rejected key, the login screen offers the same as Sign out.',
        'If the server cannot be reached, the app says that the deletion is pending and keeps asking, also in the background.',
        'Sign out before you uninstall. Otherwise the server keeps your key until Premium ends, or until 30 days after it learns that alerts cannot reach your phone. You can also delete the key at Vast.ai at any time, which ends all access.',
      ],
    },
    {
      heading: 'Demo Mode',
      paragraphs: ['Demo Mode uses sample data, sends nothing and keeps nothing after you exit.'],
    },
    {
      heading: 'Questions',
      paragraphs: ['Use the support contact on Rackyield’s page in the App Store or Google Play.'],
    },
  ],
};
