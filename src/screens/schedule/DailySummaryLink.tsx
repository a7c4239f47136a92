import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/localDate';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

interface DailySummaryLinkProps {
  date: LocalDate;
  title: string;
  subtitle: string;
}

export function DailySummaryLink({ date, ...texts }: DailySummaryLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        {...texts}
        leading={<IconTile icon={ClipboardList} />}
        hasChevron
        onPress={() => navigation.navigate('DailySummary', { date })}
      />
    </ListCard>
  );
}
