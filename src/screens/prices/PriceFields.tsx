import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPercentText } from '../../domain/formatAmountText';
import { calculateNetAmount } from '../../domain/lessonAmount';
import { parseAmount } from '../../domain/parseAmount';
import { TEACHING_PLATFORMS, type TeachingPlatform } from '../../domain/platform';
import { PLATFORM_PRESETS } from '../../domain/platformPresets';
import { getDecimalSeparator } from '../../i18n/getDecimalSeparator';
import { useFormatters } from '../../stores/useFormatters';
import { Chip } from '../../ui/Chip';
import { CurrencyField } from '../../ui/form/CurrencyField';
import { Field, FieldRow } from '../../ui/form/Field';
import { Row } from '../../ui/Stack';
import { AmountField } from './AmountField';
import { AmountSummary } from './AmountSummary';
import { CommissionField } from './CommissionField';
import { parseCommission, type PriceFormValues } from './priceSchema';

type PriceControl = Control<{ price: PriceFormValues }>;

function PlatformField({ control }: { control: PriceControl }): ReactElement {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { field: platformField } = useController({ control, name: 'price.platform' });
  const { field: commissionField } = useController({ control, name: 'price.commissionText' });

  function selectPlatform(platform: TeachingPlatform): void {
    if (platform === platformField.value) return;
    platformField.onChange(platform);
    commissionField.onChange(
      formatPercentText(PLATFORM_PRESETS[platform].commissionBasisPoints, getDecimalSeparator(languageTag)),
    );
  }

  return (
    <Field label={t('prices.platform')}>
      <Row role="radiogroup" aria-label={t('prices.platform')} shouldWrap>
        {TEACHING_PLATFORMS.map((platform) => (
          <Chip
            key={platform}
            role="radio"
            label={t(`common.platforms.${platform}`)}
            isSelected={platform === platformField.value}
            onPress={() => selectPlatform(platform)}
          />
        ))}
      </Row>
    </Field>
  );
}

function NetAmount({ control }: { control: PriceControl }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { priceText, currencyCode, commissionText } = useWatch({ control, name: 'price' });
  const priceMinorUnits = parseAmount(priceText, currencyCode);
  const commissionBasisPoints = parseCommission(commissionText);
  const amountText =
    priceMinorUnits === null || commissionBasisPoints === null
      ? '–'
      : formatMoney({
          amountMinorUnits: calculateNetAmount({ priceMinorUnits, commissionBasisPoints }),
          currencyCode,
        });
  return <AmountSummary label={t('prices.youReceive')} amountText={amountText} />;
}

interface PriceFieldsProps<Values extends { price: PriceFormValues }, Output> {
  /** Of a form whose `price` field uses createPriceSchema and getPriceFormValues. */
  control: Control<Values, unknown, Output>;
  /** Omits the platform, which a single lesson cannot change. */
  isSingleLesson?: boolean;
}

/** Platform, price, currency, commission and the net amount. Place it inside a Card. */
export function PriceFields<Values extends { price: PriceFormValues }, Output>(
  props: PriceFieldsProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  // react-hook-form cannot resolve field paths of a generic type.
  const control = props.control as unknown as PriceControl;
  const { field: currencyField } = useController({ control, name: 'price.currencyCode' });
  const platform = useWatch({ control, name: 'price.platform' });

  return (
    <>
      {!props.isSingleLesson && <PlatformField control={control} />}
      <FieldRow>
        <AmountField
          control={control}
          name="price.priceText"
          label={t(props.isSingleLesson ? 'prices.price' : 'prices.pricePerLesson')}
          currencyCode={currencyField.value}
        />
        <CurrencyField value={currencyField.value} onChange={currencyField.onChange} shouldFill />
      </FieldRow>
      <CommissionField control={control} name="price.commissionText" platform={platform} />
      <NetAmount control={control} />
    </>
  );
}
