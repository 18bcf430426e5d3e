import UpgradeBanner from '@/components/premium/UpgradeBanner';
import Columns from '@/components/ui/Columns';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import WidgetGallery from '@/components/widgets/WidgetGallery';
import WidgetInstructions from '@/components/widgets/WidgetInstructions';
import { useDemoMode } from '@/hooks/app/useRuntime';

/** A preview of each home-screen widget, and the steps to add one. */
export default function WidgetsScreen() {
  const { isDemo } = useDemoMode();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title="Widgets"
        subtitle={
          isDemo ? 'Connect a key to use them on your home screen' : 'Previews with your own data'
        }
      />
      <Columns>
        <WidgetGallery />
        <>
          <UpgradeBanner message="Your whole fleet and the earnings widget" />
          <WidgetInstructions />
        </>
      </Columns>
    </Screen>
  );
}
