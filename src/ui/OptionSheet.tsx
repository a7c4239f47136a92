import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { normalizeText } from '../domain/normalizeText';
import { ListCard } from './Card';
import { SearchField } from './form/SearchField';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

export interface SheetOption<Value> extends Option<Value> {
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  onClose: () => void;
}

/** A single choice. A long list gets a search field. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const normalizedSearchText = normalizeText(searchText.trim());
  const visibleOptions = options.filter((option) =>
    normalizeText(option.label).includes(normalizedSearchText),
  );

  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <>
          {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
            <SearchField value={searchText} onChangeText={setSearchText} />
          )}
          {visibleOptions.length === 0 && (
            <Text color="textSecondary" isCentered>
              {t('common.noMatches')}
            </Text>
          )}
          <ListCard>
            {visibleOptions.map((option) => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-label={option.label}
                aria-checked={option.value === value}
                onPress={() => closeSheet(() => onChange(option.value))}
                style={styles.option}
              >
                {option.leading}
                <Text style={styles.label}>{option.label}</Text>
                {option.value === value && <Icon icon={Check} color="accent" />}
              </Touchable>
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
