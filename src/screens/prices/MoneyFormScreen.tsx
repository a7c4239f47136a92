import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../stores/useAsyncAction';
import type { LiveQuery } from '../../stores/useLiveQuery';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';

interface FormLoaderProps<Data> {
  query: LiveQuery<Data>;
  children: (data: Data) => ReactElement;
}

/** Renders a form with the first result of `query`, so that a later write or failure cannot reset it. */
export function FormLoader<Data>({ query, children }: FormLoaderProps<Data>): ReactElement {
  const [firstResult, setFirstResult] = useState<{ data: Data } | null>(null);
  if (!firstResult && query.status === 'ready') setFirstResult({ data: query.data });
  if (firstResult) return children(firstResult.data);
  return (
    <Screen header={{ navigationButton: 'close' }}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface MoneyFormScreenProps {
  title: string;
  subtitle?: string;
  save: AsyncAction<[]>;
  children: ReactNode;
}

/** The frame of the price and package forms. */
export function MoneyFormScreen({ title, subtitle, save, children }: MoneyFormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={{ navigationButton: 'close', title, subtitle }}
      footer={<Button label={t('common.save')} onPress={save.run} isBusy={save.isRunning} shouldFill />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
