import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A row in the warning color that opens the screen where a pending task is resolved. */
export function Notice({ icon, label, onPress }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.notice}>
      <Icon icon={icon} size={19} color="warning" />
      <Text variant="bodyStrong" color="warning" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={17} color="warning" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningMuted,
  },
  label: { flex: 1 },
}));
