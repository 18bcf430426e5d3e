/** @type {{ heading: string, entries: { question: string, answer: string }[] }[]} */
export const HELP_TOPICS = [
  {
    heading: 'Alerts',
    entries: [
      {
        question: 'Why did I not get an alert?',
        answer:
          'Open the Alerts tab: it says whether your machines are being checked, and can send a test. Then check that the alert is on, that the machine is not muted, and that quiet hours or your phone’s Focus or Do Not Disturb did not hold it back.',
      },
      {
        question: 'Do alerts work while the app is closed?',
        answer:
          'Yes. With Premium and alerts on, our server checks your machines while your phone sleeps. An outage is confirmed first, and usually reaches you within a minute.',
      },
      {
        question: 'How do I pause alerts during maintenance?',
        answer:
          'Open the machine, choose More and mute it. To mute a whole site, open it under Settings, Sites.',
      },
    ],
  },
  {
    heading: 'Earnings and profit',
    entries: [
      {
        question: 'Why do I see no earnings?',
        answer:
          'Earnings need Premium and a key with Billing/Earning set to Read. Create such a key at Vast.ai, then choose Replace key in Settings. Your order, nicknames, costs and sites are kept.',
      },
      {
        question: 'Why does Today start at a different hour?',
        answer:
          'Vast.ai counts days and months in UTC, and Rackyield does the same so that the totals match.',
      },
      {
        question: 'How is profit estimated?',
        answer:
          'It is what a machine earned, minus electricity and fixed costs for the same days. Electricity comes from the idle and full-load power you enter, and from how much of the time the GPUs were rented.',
      },
      {
        question: 'Can I enter costs in my own currency?',
        answer:
          'Yes. Add a site under Settings, Sites, choose its currency and enter your exchange rate. Results stay in US dollars, as Vast.ai pays them.',
      },
    ],
  },
  {
    heading: 'Machines',
    entries: [
      {
        question: 'Why is a machine missing?',
        answer:
          'A key sees only the machines of its own account. If a team owns them, create the key while you are switched to that team. Vast.ai also drops a machine that has been offline for about three days. Fleet keeps showing it for 30 days, or until it returns or you remove it.',
      },
      {
        question: 'Why is there one temperature for all GPUs?',
        answer: 'Vast.ai reports only the hottest GPU of each machine.',
      },
      {
        question: 'Why does uptime not go back further?',
        answer:
          'Rackyield records uptime itself, from its first check. With alerts on, the server keeps checking while the app is closed.',
      },
    ],
  },
  {
    heading: 'Your key and plan',
    entries: [
      {
        question: 'Can Rackyield change my machines?',
        answer:
          'No. It only reads. To change a price or a listing, it opens the page on Vast.ai where you do that.',
      },
      {
        question: 'How do I cancel or restore Premium?',
        answer:
          'The App Store or Google Play handles your subscription. The plan at the top of Settings opens it, and restores a purchase on a new phone.',
      },
      {
        question: 'How do I delete my data?',
        answer:
          'Sign out in Settings before you uninstall. To leave our server and stay signed in, choose Stop checking my machines under Alerts. Privacy, also in Settings, lists what is kept and for how long.',
      },
    ],
  },
];
