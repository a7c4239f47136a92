import { createDrawerNavigator } from '@react-navigation/drawer';
import { AtRiskScreen } from '../screens/atRisk/AtRiskScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { radius } from '../ui/theme/tokens';
import { DrawerContent } from './DrawerContent';

/** The light scrim keeps the dark status bar content readable over Today's cover. */
const OVERLAY_COLORS = { light: 'rgba(160, 155, 144, 0.8)', dark: 'rgba(0, 0, 0, 0.6)' };

export const MainDrawer = createDrawerNavigator({
  drawerContent: (props) => <DrawerContent {...props} />,
  screenOptions: ({ theme }) => ({
    headerShown: false,
    drawerType: 'front',
    overlayColor: theme.dark ? OVERLAY_COLORS.dark : OVERLAY_COLORS.light,
    drawerStyle: { width: 288, borderTopRightRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  }),
  screens: {
    Today: TodayScreen,
    Schedule: ScheduleScreen,
    Students: StudentsScreen,
    Earnings: EarningsScreen,
    AtRisk: AtRiskScreen,
    Settings: SettingsScreen,
  },
});
