import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function UnlockScreen(): ReactElement {
  return <Screen header={{ navigationButton: 'close' }}>{null}</Screen>;
}
