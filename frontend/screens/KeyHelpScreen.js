import ConsoleButton from '@/components/app/ConsoleButton';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { CONSOLE_URLS } from '@/domain/app/links';

const STEPS = [
  {
    icon: 'person-outline',
    title: '1. Sign in at cloud.vast.ai',
    caption: 'If a team owns your machines, switch to that team first.',
  },
  {
    icon: 'add',
    title: '2. Add a key',
    caption: 'Open Keys, find API Keys, choose +New and give it a name.',
  },
  {
    icon: 'options-outline',
    title: '3. Limit what it can do',
    caption:
      'Set Machines to Read. Set Billing/Earning to Read if you want earnings. Set the rest to No Access.',
  },
  {
    icon: 'copy-outline',
    title: '4. Create it and copy it',
    caption: 'Vast.ai shows the key only once. Paste it into Rackyield.',
  },
];

/** The steps to create a read-only key. */
export default function KeyHelpScreen() {
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title="Create a read-only key" subtitle="Takes about a minute" />
      <RowGroup>
        {STEPS.map((step) => (
          <ListRow key={step.title} tone="accent" {...step} />
        ))}
      </RowGroup>
      <ConsoleButton label="Open Vast.ai keys" url={CONSOLE_URLS.keys} />
      <AppText variant="caption" isCentered>
        Keep the key private. Even a read-only key can list your instances and add SSH keys.
        Rackyield only reads with it.
      </AppText>
    </Screen>
  );
}
