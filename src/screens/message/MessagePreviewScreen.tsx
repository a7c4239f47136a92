import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function MessagePreviewScreen({
  route,
}: StaticScreenProps<
  | { kind: 'followUp'; lessonId: string }
  | { kind: 'winBack' | 'renewal' | 'paymentReminder'; studentId: string }
>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'close' }}>{null}</Screen>;
}
