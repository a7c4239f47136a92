import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function BriefingScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
