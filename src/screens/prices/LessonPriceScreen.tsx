import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  findLessonCharge,
  setLessonPrice,
  type LessonCharge,
  type PriceOverride,
} from '../../database/lessonCharges';
import { PLATFORM_PRESETS } from '../../domain/platformPresets';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { useStores } from '../../stores/useStores';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { LessonQueryScreen } from '../briefing/LessonQueryScreen';
import { useUndoableLessonWrite } from '../lessonActions/useUndoableLessonWrite';
import { MoneyFormScreen } from './MoneyFormScreen';
import { PriceFields } from './PriceFields';
import { createPriceSchema, getPriceFormValues, type PriceFormValues } from './priceSchema';
import { useCloseForm } from './useCloseForm';

const PRICE_KINDS = ['usual', 'trial', 'own'] as const;
type PriceKind = (typeof PRICE_KINDS)[number];

function getPriceKind({ overridePriceMinorUnits, isTrial }: LessonCharge): PriceKind {
  if (overridePriceMinorUnits === null) return 'usual';
  return isTrial ? 'trial' : 'own';
}

function getCommission(charge: LessonCharge, kind: PriceKind): number {
  if (kind === getPriceKind(charge) && charge.overrideCommissionBasisPoints !== null)
    return charge.overrideCommissionBasisPoints;
  const { commissionBasisPoints, trialCommissionBasisPoints } = PLATFORM_PRESETS[charge.platform];
  const hasTrialRate = trialCommissionBasisPoints !== commissionBasisPoints;
  return kind === 'trial' && hasTrialRate ? trialCommissionBasisPoints : (charge.commissionBasisPoints ?? 0);
}

const LessonPriceForm = observer(function LessonPriceForm({
  charge,
}: {
  charge: LessonCharge;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock, settings } = useStores();
  const writeWithUndo = useUndoableLessonWrite();
  const [kind, setKind] = useState(getPriceKind(charge));

  function getFormValues(priceKind: PriceKind): PriceFormValues {
    const defaultCurrencyCode = charge.packageCurrencyCode ?? settings.values.currencyCode;
    const terms = {
      platform: charge.platform,
      priceMinorUnits: charge.overridePriceMinorUnits ?? charge.priceMinorUnits,
      currencyCode: charge.overrideCurrencyCode ?? charge.currencyCode ?? defaultCurrencyCode,
      commissionBasisPoints: getCommission(charge, priceKind),
    };
    return getPriceFormValues(terms, { defaultCurrencyCode, formatters });
  }

  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(z.object({ price: createPriceSchema(t, { isPriceRequired: true }) })),
    defaultValues: { price: getFormValues(kind) },
  });
  const closeForm = useCloseForm(formState.isDirty || kind !== getPriceKind(charge));

  function selectKind(nextKind: PriceKind): void {
    if (nextKind === kind) return;
    setKind(nextKind);
    setValue('price.commissionText', getFormValues(nextKind).commissionText);
  }

  async function saveOverride(override: PriceOverride | null): Promise<void> {
    // Removing an override assigns a package credit, which must not happen to a lesson that had no override.
    if (override === null && getPriceKind(charge) === 'usual') return closeForm();
    await writeWithUndo({
      lessonIds: [charge.id],
      message: t('prices.saved'),
      mutation: (handle) => setLessonPrice(handle, { lessonId: charge.id, override, nowMs: clock.nowMs }),
    });
    closeForm();
  }

  const saveAction = useAsyncAction<[]>(
    kind === 'usual'
      ? () => saveOverride(null)
      : handleSubmit(({ price }) =>
          saveOverride({ ...price, priceMinorUnits: price.priceMinorUnits ?? 0, isTrial: kind === 'trial' }),
        ),
    t('common.saveFailed'),
  );

  return (
    <MoneyFormScreen
      title={t('prices.lessonTitle')}
      subtitle={`${formatters.formatRelativeDate(charge.localDate, clock.todayDate)} · ${charge.studentName}`}
      save={saveAction}
    >
      <SegmentedControl
        label={t('prices.lessonKind')}
        options={PRICE_KINDS.map((value) => ({ value, label: t(`prices.lessonKinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      {kind === 'usual' ? (
        <EmptyState illustration="wallet" title={t('prices.usualTitle')} message={t('prices.usualHint')} />
      ) : (
        <Card>
          <PriceFields control={control} isSingleLesson />
          <Text variant="secondary" color="textSecondary">
            {t('prices.overrideHint')}
          </Text>
        </Card>
      )}
    </MoneyFormScreen>
  );
});

export function LessonPriceScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useRetainedQuery(useLiveQuery(findLessonCharge, { lessonId: route.params.lessonId }));
  return (
    <LessonQueryScreen query={query} header={{ navigationButton: 'close', title: t('prices.lessonTitle') }}>
      {(charge) => <LessonPriceForm charge={charge} />}
    </LessonQueryScreen>
  );
}
