import type { ScreenHeaderProps } from '../../ui/ScreenHeader';

export interface StepProps {
  header: ScreenHeaderProps;
  onNext: () => unknown;
}
