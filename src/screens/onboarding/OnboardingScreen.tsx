import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// SKELETON
export function OnboardingScreen(): ReactElement {
  return <Screen header={{ navigationButton: 'back' }}>{null}</Screen>;
}
