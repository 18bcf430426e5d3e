import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { useProblemRefresh } from '@/hooks/attention/useProblems';

// `fleetOutdated` has the screen's own banner, and `pending` ends by itself.
const NOTICES = {
  unknownStatus: {
    tone: 'warning',
    icon: 'help-circle',
    title: 'Some machines report no status',
    message: 'Vast.ai does not say whether they are online.',
  },
  freePlan: {
    tone: 'info',
    icon: 'diamond',
    title: 'The free plan checks your live machine',
    message:
      'Premium checks them all, and finds idle and missing GPUs, reports and mistyped prices.',
    route: ['Paywall'],
  },
  notRegistered: {
    tone: 'info',
    icon: 'notifications',
    title: 'Turn on alerts to find more',
    message: 'Idle and missing GPUs, reports and falling reliability need round-the-clock checks.',
    route: ['Tabs', { screen: 'Alerts', params: { segment: 'settings' } }, { pop: true }],
  },
  serverOutdated: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Some checks are out of date',
    message: 'Idle and missing GPUs, reports and reliability could not be checked.',
    canRetry: true,
  },
  shortHistory: {
    tone: 'info',
    icon: 'hourglass',
    title: 'Idle GPUs are not checked yet',
    message: 'That takes 6 hours of checks in a row.',
  },
  marketFailed: {
    tone: 'warning',
    icon: 'cash',
    title: 'Prices were not checked',
    message: 'The market’s prices did not load.',
    canRetry: true,
  },
};

/**
 * Says which problems are not being checked, so that a short list is not read as complete.
 * @param {{ gaps: import('@/domain/attention/coverage').CoverageGap[] }} props
 */
export default function CoverageNotices({ gaps }) {
  const navigation = useNavigation();
  const refresh = useProblemRefresh();
  const retryAction = { label: 'Retry', onPress: refresh.run, isBusy: refresh.isPending };
  return gaps
    .flatMap((gap) => NOTICES[gap] ?? [])
    .map(({ route, canRetry, ...bannerProps }) => (
      <Banner
        key={bannerProps.title}
        {...bannerProps}
        action={canRetry && retryAction}
        onPress={route && (() => navigation.navigate(...route))}
      />
    ));
}
