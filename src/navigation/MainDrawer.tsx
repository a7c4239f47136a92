import { createDrawerNavigator } from '@react-navigation/drawer';
import { AtRiskScreen } from '../screens/atRisk/AtRiskScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { radius } from '../ui/theme/tokens';
import { DrawerContent } from './DrawerContent';

export const MainDrawer = createDrawerNavigator({
  drawerContent: (props) => <DrawerContent {...props} />,
  screenOptions: {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width: 288, borderTopRightRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  },
  screens: {
    Today: TodayScreen,
    Schedule: ScheduleScreen,
    Students: StudentsScreen,
    Earnings: EarningsScreen,
    AtRisk: AtRiskScreen,
    Settings: SettingsScreen,
  },
});
