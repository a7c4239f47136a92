import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function StudentDetailScreen({
  route,
}: StaticScreenProps<{
  studentId: string;
  tab?: 'timeline' | 'homework' | 'errors' | 'package' | 'prices';
}>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
