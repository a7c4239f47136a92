import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function BackupsScreen(): ReactElement {
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
