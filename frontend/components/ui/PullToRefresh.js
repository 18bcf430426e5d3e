import { RefreshControl } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';

/**
 * The themed `refreshControl` of a scroll view. Android passes the scroll view as `children`.
 * @param {{ refresh: { run: () => void, isPending: boolean } }} props
 */
export default function PullToRefresh({ refresh, ...controlProps }) {
  const theme = useTheme();
  return (
    <RefreshControl
      {...controlProps}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.run()}
      tintColor={theme.accent}
      colors={[theme.accent]}
      progressBackgroundColor={theme.card}
    />
  );
}
