import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function PriceFormScreen({
  route,
}: StaticScreenProps<{ studentId: string; priceRecordId?: string }>): ReactElement {
  void route;
  return <Screen header={{ navigationButton: 'close' }}>{null}</Screen>;
}
