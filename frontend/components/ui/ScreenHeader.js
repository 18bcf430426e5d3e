import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import StorageFailureBanner from '@/components/app/StorageFailureBanner';
import { useDemoMode } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import AppText from './AppText';
import Banner from './Banner';
import IconButton from './IconButton';

/**
 * A screen's title, with the banners that apply to every screen. `children` go on the right, and
 * `badge` before them, or below the title where both do not fit.
 * @param {{ title: string, subtitle?: import('react').ReactNode, badge?: import('react').ReactNode, hasBackButton?: boolean, children?: import('react').ReactNode }} props
 */
export default function ScreenHeader({ title, subtitle, badge, hasBackButton = false, children }) {
  const navigation = useNavigation();
  const { isDemo, exitDemo } = useDemoMode();
  return (
    <View style={layout.stack}>
      {isDemo && (
        <Banner
          tone="info"
          icon="flask"
          title="Demo"
          message="You are looking at sample data"
          action={{ label: 'Exit', onPress: exitDemo }}
        />
      )}
      <View style={layout.row}>
        {hasBackButton && (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <View style={[layout.fill, styles.titleRow]}>
          <View style={styles.title}>
            <AppText
              variant={hasBackButton ? 'title' : 'screenTitle'}
              role="heading"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          </View>
          {badge}
        </View>
        {children ? <View style={[layout.row, styles.actions]}>{children}</View> : null}
      </View>
      <StorageFailureBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { gap: space.sm },
});
