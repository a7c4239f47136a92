import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function LinkEventScreen({
  route,
}: StaticScreenProps<{ unmatchedEventId: string } | { lessonId: string }>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'close' }}>{null}</Screen>;
}
