import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme/tokens';

/** The action of a section heading. */
export function ConfirmAllButton({ onPress }: { onPress: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Button label={t('schedule.confirmAll')} variant="plain" size="small" onPress={onPress} />
    </View>
  );
}

// The margins offset the button's padding, so that its label aligns with the heading's text.
const styles = StyleSheet.create({
  container: { marginVertical: -6, marginLeft: -14, marginRight: -spacing.sm },
});
