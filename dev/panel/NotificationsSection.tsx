import type { ReactElement } from 'react';
import type { SectionProps } from './PanelSection';

// SKELETON
export function NotificationsSection({ services }: SectionProps): ReactElement | null {
  void services;
  return null;
}
