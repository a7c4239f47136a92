import { CommonActions, StackActions } from '@react-navigation/native';
import type { DeepLink } from '../domain/deepLinks';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './RootStack';

function openDrawerScreen(screen: 'Today' | 'Earnings'): void {
  navigationRef.dispatch(CommonActions.navigate('Main', { screen }, { pop: true }));
}

/** Pushes, because `navigate` would give another lesson's id to an open Note Editor with unsaved text. */
function openStackScreen<Name extends keyof RootStackParamList>(
  routeName: Name,
  params: NonNullable<RootStackParamList[Name]>,
): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const routeIndex = routes.findIndex(
    (route) => route.name === routeName && JSON.stringify(route.params) === JSON.stringify(params),
  );
  const popCount = routes.length - 1 - routeIndex;
  if (routeIndex === -1) navigationRef.dispatch(StackActions.push(routeName, params));
  else if (popCount > 0) navigationRef.dispatch(StackActions.pop(popCount));
}

/** `link` must be a result of `resolveDeepLink`. */
export function navigateToDeepLink(link: DeepLink): void {
  switch (link.target) {
    case 'briefing':
      return openStackScreen('Briefing', { lessonId: link.lessonId });
    case 'note':
      return openStackScreen('NoteEditor', { lessonId: link.lessonId });
    case 'timer':
      return openStackScreen('LessonTimer', { lessonId: link.lessonId });
    case 'summary':
      return openStackScreen('DailySummary', { date: link.date });
    case 'package':
      return openStackScreen('StudentDetail', { studentId: link.studentId, tab: 'package' });
    case 'earnings':
      return openDrawerScreen('Earnings');
    default:
      return openDrawerScreen('Today');
  }
}
