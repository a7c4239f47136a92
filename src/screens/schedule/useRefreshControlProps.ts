import type { RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { useTheme } from '../../ui/theme/useTheme';

/** Syncs the calendar on pull-to-refresh. Android requires the RefreshControl element itself as the prop. */
export function useRefreshControlProps(): RefreshControlProps {
  const { calendar } = useStores();
  const { colors } = useTheme();
  const syncAction = useAsyncAction(() => calendar.syncCalendar());
  return {
    refreshing: syncAction.isRunning,
    onRefresh: syncAction.run,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
