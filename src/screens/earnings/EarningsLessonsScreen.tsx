import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function EarningsLessonsScreen({
  route,
}: StaticScreenProps<{ startDate: string; endDate: string; studentId?: string }>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
