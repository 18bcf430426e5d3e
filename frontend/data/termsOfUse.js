/** @type {import('@/components/legal/LegalDocument').LegalText} */
export const TERMS_OF_USE = {
  title: 'Terms',
  subtitle: 'For using Rackyield and Premium',
  sections: [
    {
      heading: 'What Rackyield is',
      paragraphs: [
        'Rackyield shows the machines and earnings of your Vast.ai host account. It only reads: it never changes your machines, prices or rentals.',
        'It is independent and not affiliated with Vast.ai. It depends on Vast.ai’s service, and a change or an outage there can interrupt it.',
      ],
    },
    {
      heading: 'Your API key',
      paragraphs: [
        'Connect only a key that you are allowed to use, preferably a read-only one. Vast.ai’s terms still apply to your account.',
      ],
    },
    {
      heading: 'The subscription',
      paragraphs: [
        'The free plan shows one live machine. Rackyield Premium adds unlimited machines, monitoring with alerts, history, the earnings dashboard, profit, payouts, statements and the earnings widget.',
        'Premium lasts one month and renews automatically until you cancel. The App Store or Google Play charges your store account the price shown before you subscribe.',
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel at any time with Manage subscription in Settings. In the App Store, cancel at least 24 hours before the renewal. Signing out or deleting the app does not cancel.',
        'You keep Premium until the end of the month you paid for. Then its screens lock, alerts stop and the server deletes your key. It keeps your activity history for up to 90 days, in case you subscribe again. Your machine order, uptime and settings stay on your phone.',
        'Ask Apple or Google for a refund; their rules apply.',
      ],
    },
    {
      heading: 'Alerts and figures',
      paragraphs: [
        'An alert can be late or missed, because it depends on Vast.ai, our server, Apple or Google, and your phone. Do not rely on Rackyield as the only protection for your hardware.',
        'Earnings come from Vast.ai, whose records prevail. Projections, profit and revenue at risk are estimates. A statement is not an invoice or tax advice.',
      ],
    },
    {
      heading: 'Warranty and your rights',
      paragraphs: [
        'Rackyield is provided as it is. As far as the law allows, we are not liable for lost income or damaged hardware. Nothing here limits your legal rights as a consumer.',
        'On iPhone and iPad, Apple’s standard licence agreement for apps also applies.',
      ],
    },
  ],
};
