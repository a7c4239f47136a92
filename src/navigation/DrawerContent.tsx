import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countAtRiskStudents } from '../database/atRisk';
import { countLessonsNeedingNote } from '../database/lessonSummaries';
import { BackupStatusCard } from '../screens/backups/BackupStatusCard';
import { useLiveQuery } from '../stores/useLiveQuery';
import { useStores } from '../stores/useStores';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { radius, spacing } from '../ui/theme/tokens';
import { createStylesHook } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

const NeedsNoteBadge = observer(function NeedsNoteBadge(): ReactElement | null {
  const { data: lessonCount } = useLiveQuery(countLessonsNeedingNote, {
    nowMs: useStores().clock.minuteStartMs,
  });
  return lessonCount ? <Badge label={String(lessonCount)} tone="warning" /> : null;
});

const AtRiskBadge = observer(function AtRiskBadge(): ReactElement | null {
  const { clock, settings } = useStores();
  const { data: studentCount } = useLiveQuery(countAtRiskStudents, {
    nowMs: clock.minuteStartMs,
    thresholdDays: settings.values.atRiskThresholdDays,
  });
  return studentCount ? <Badge label={String(studentCount)} tone="danger" /> : null;
});

const DRAWER_ITEMS = [
  { routeName: 'Today', icon: Sun, ItemBadge: NeedsNoteBadge },
  { routeName: 'Schedule', icon: CalendarDays, ItemBadge: null },
  { routeName: 'Students', icon: UsersRound, ItemBadge: null },
  { routeName: 'Earnings', icon: ChartColumn, ItemBadge: null },
  { routeName: 'AtRisk', icon: UserRoundSearch, ItemBadge: AtRiskBadge },
  { routeName: 'Settings', icon: Settings, ItemBadge: null },
] as const;

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const activeRouteName = state.routeNames[state.index];

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <Row gap="md" style={styles.brand}>
        <View style={styles.logo}>
          <Icon icon={NotebookPen} color="onAccent" />
        </View>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Text>
      </Row>
      <Column gap="xs" shouldFill>
        {DRAWER_ITEMS.map(({ routeName, icon, ItemBadge }) => {
          const isActive = routeName === activeRouteName;
          return (
            <Touchable
              key={routeName}
              role="link"
              // aria-selected is not valid on a link.
              accessibilityState={{ selected: isActive }}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon icon={icon} color={isActive ? 'accent' : 'text'} />
              <Text
                variant={isActive ? 'bodyStrong' : 'body'}
                color={isActive ? 'accent' : 'text'}
                style={styles.label}
              >
                {t(`common.drawer.${routeName}`)}
              </Text>
              {ItemBadge && isOpen && <ItemBadge />}
            </Touchable>
          );
        })}
      </Column>
      {isOpen && <BackupStatusCard />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, gap: spacing.xl },
  brand: { paddingHorizontal: spacing.md },
  logo: { padding: 10, borderRadius: spacing.md, backgroundColor: colors.accent },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  activeItem: { backgroundColor: colors.accentMuted },
  label: { flex: 1 },
}));
