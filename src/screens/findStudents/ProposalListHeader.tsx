import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

/** Has no illustration, so that the first names are visible on a small phone. */
export function ProposalListHeader({ isOverLimit }: { isOverLimit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {t('findStudents.heading')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('findStudents.message')}
        </Text>
      </Column>
      {isOverLimit && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={LockOpen} />}
            title={t('findStudents.limitTitle', { limit: FREE_ACTIVE_STUDENT_LIMIT })}
            subtitle={t('findStudents.limitMessage')}
            hasChevron
            onPress={() => navigation.navigate('Unlock')}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
