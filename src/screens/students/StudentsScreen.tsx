import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function StudentsScreen(): ReactElement {
  return <Screen header={{ navigationButton: 'menu' }}>{null}</Screen>;
}
