import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        {...inputProps}
        label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          variant="plain"
          isSmall
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
