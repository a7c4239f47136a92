import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function ErrorTagsScreen(): ReactElement {
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
