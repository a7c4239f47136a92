import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { BriefingScreen } from '../screens/briefing/BriefingScreen';
import { CalendarSettingsScreen } from '../screens/calendar/CalendarSettingsScreen';
import { EventRulesScreen } from '../screens/calendar/EventRulesScreen';
import { FindStudentsScreen } from '../screens/findStudents/FindStudentsScreen';
import { LinkEventScreen } from '../screens/calendar/LinkEventScreen';
import { DailySummaryScreen } from '../screens/dailySummary/DailySummaryScreen';
import { EarningsLessonsScreen } from '../screens/earnings/EarningsLessonsScreen';
import { ErrorTagsScreen } from '../screens/errorTags/ErrorTagsScreen';
import { LessonFormScreen } from '../screens/lessonForm/LessonFormScreen';
import { MessagePreviewScreen } from '../screens/message/MessagePreviewScreen';
import { NoteEditorScreen } from '../screens/note/NoteEditorScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PackageFormScreen } from '../screens/packages/PackageFormScreen';
import { FirstPricesScreen } from '../screens/prices/FirstPricesScreen';
import { LessonPriceScreen } from '../screens/prices/LessonPriceScreen';
import { PriceFormScreen } from '../screens/prices/PriceFormScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { StudentDetailScreen } from '../screens/studentDetail/StudentDetailScreen';
import { StudentFormScreen } from '../screens/studentForm/StudentFormScreen';
import { StudentImportScreen } from '../screens/studentImport/StudentImportScreen';
import { LessonTimerScreen } from '../screens/timer/LessonTimerScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { StudentUnpaidScreen } from '../screens/unpaid/StudentUnpaidScreen';
import { UnpaidScreen } from '../screens/unpaid/UnpaidScreen';
import { MainDrawer } from './MainDrawer';
import { useIsOnboardingComplete, useIsOnboardingPending } from './useIsOnboardingComplete';

/** Each screen declares its route parameters in its own props type. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Home: {
      screens: {
        Main: { if: useIsOnboardingComplete, screen: MainDrawer },
        Onboarding: { if: useIsOnboardingPending, screen: OnboardingScreen },
      },
    },
    Details: {
      screens: {
        Briefing: BriefingScreen,
        StudentDetail: StudentDetailScreen,
        Search: SearchScreen,
        ErrorTags: ErrorTagsScreen,
        EarningsLessons: EarningsLessonsScreen,
        Unpaid: UnpaidScreen,
        StudentUnpaid: StudentUnpaidScreen,
        Report: ReportScreen,
        DailySummary: DailySummaryScreen,
        FindStudents: FindStudentsScreen,
        CalendarSettings: CalendarSettingsScreen,
        EventRules: EventRulesScreen,
        StudentImport: StudentImportScreen,
        Backups: BackupsScreen,
        Appearance: AppearanceScreen,
        Privacy: PrivacyScreen,
      },
    },
    // These are cards and not iOS modals, which would cover the toasts of the root view.
    Tasks: {
      screenOptions: { animation: 'slide_from_bottom', animationDuration: 280 },
      screens: {
        NoteEditor: NoteEditorScreen,
        LessonTimer: LessonTimerScreen,
        LessonForm: LessonFormScreen,
        LinkEvent: LinkEventScreen,
        StudentForm: StudentFormScreen,
        PackageForm: PackageFormScreen,
        PriceForm: PriceFormScreen,
        FirstPrices: FirstPricesScreen,
        LessonPrice: LessonPriceScreen,
        MessagePreview: MessagePreviewScreen,
        Unlock: UnlockScreen,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface exists for declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
