import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from './useStores';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. Ignored while a previous call is running or once the screen is left, so a double tap writes once. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps an event handler that writes data or calls a device service. A failure shows an error toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Arguments> {
  const { toasts } = useStores();
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      toasts.showFailure(error, failureMessage ?? t('common.actionFailed'));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
