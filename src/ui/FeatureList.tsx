import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListCard } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface Feature {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  return (
    <ListCard>
      {features.map(({ icon, title, message }) => (
        <ListRow key={title} title={title} subtitle={message} leading={<IconTile icon={icon} />} />
      ))}
    </ListCard>
  );
}
