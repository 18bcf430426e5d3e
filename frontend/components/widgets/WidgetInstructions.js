import { Platform } from 'react-native';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';

const IS_ANDROID = Platform.OS === 'android';
const STEPS = [
  {
    icon: 'hand-left-outline',
    title: '1. Hold your home screen',
    caption: 'Touch and hold an empty area.',
  },
  {
    icon: 'search-outline',
    title: '2. Find Rackyield',
    caption: IS_ANDROID
      ? 'Tap Widgets, then Rackyield.'
      : 'Tap Edit, then Add Widget, or tap +. Choose Rackyield.',
  },
  {
    icon: 'add',
    title: '3. Pick a widget',
    caption: IS_ANDROID
      ? 'Touch and hold one, then drag it into place.'
      : 'Swipe to the one you want and tap Add Widget.',
  },
];

/** How to add a widget on this platform, and how widgets behave. */
export default function WidgetInstructions() {
  return (
    <>
      <SectionLabel>Add a widget</SectionLabel>
      <RowGroup>
        {STEPS.map((step) => (
          <ListRow key={step.title} tone="accent" {...step} />
        ))}
      </RowGroup>
      <AppText variant="caption" isCentered>
        The Fleet widget covers all your machines. Small, Medium and Large show the first in your
        Fleet order. Your phone updates widgets about every 30 minutes, and they dim when their data
        is an hour old.
      </AppText>
    </>
  );
}
