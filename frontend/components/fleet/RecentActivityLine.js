import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Divider from '@/components/ui/Divider';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useRecentActivity } from '@/hooks/fleet/useRecentActivity';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';

/** One line of what happened since the user's previous visit. It opens Activity. */
export default function RecentActivityLine() {
  const navigation = useNavigation();
  const activity = useRecentActivity();
  if (!activity) return null;
  return (
    <View style={styles.container}>
      <Divider />
      <Touchable
        accessibilityHint="Opens Activity"
        onPress={() => navigation.navigate('Alerts', { segment: 'activity' })}
        style={[layout.row, styles.line]}
      >
        <Icon name={activity.isAllClear ? 'moon' : 'time-outline'} size={16} color="info" />
        <AppText variant="caption" style={layout.fill}>
          <AppText variant="smallLabel">{activity.title}</AppText> {activity.text}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target takes the place of the card's bottom padding.
  container: { marginBottom: -space.md },
  line: { minHeight: MIN_TOUCH_SIZE, gap: space.sm, paddingVertical: space.xs },
});
