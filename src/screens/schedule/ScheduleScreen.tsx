import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function ScheduleScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'menu' }}>{null}</Screen>;
}
