import type { ReactElement } from 'react';
import type { SectionProps } from './PanelSection';

// SKELETON
export function WidgetsSection({ services }: SectionProps): ReactElement | null {
  void services;
  return null;
}
