import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Replaces the whole app. It needs neither the stores nor navigation. */
export function FailureScreen({ title, message, onRetry, children }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenScrollView style={{ marginTop: insets.top }}>
        <EmptyState
          illustration="warning"
          title={title}
          message={message}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
        >
          {children}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
