import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listErrorTagUsages, type ErrorTagUsage } from '../../database/errorTags';
import { isBuiltInTag } from '../../domain/errorTagRules';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { TagActionSheet } from './TagActionSheet';
import { TagLabelSheet } from './TagLabelSheet';

const SECTION_NAMES = ['customSection', 'builtInSection', 'archivedSection'] as const;

function getSectionName(errorTag: ErrorTagUsage): (typeof SECTION_NAMES)[number] {
  if (errorTag.isArchived) return 'archivedSection';
  return isBuiltInTag(errorTag) ? 'builtInSection' : 'customSection';
}

interface TagSectionsProps {
  errorTags: ErrorTagUsage[];
  onSelect: (errorTag: ErrorTagUsage) => void;
}

function TagSections({ errorTags, onSelect }: TagSectionsProps): ReactElement[] {
  const { t } = useTranslation();
  return SECTION_NAMES.flatMap((sectionName) => {
    const sectionTags = errorTags.filter((tag) => getSectionName(tag) === sectionName);
    if (sectionTags.length === 0) return [];
    return (
      <Fragment key={sectionName}>
        <SectionHeading title={t(`errorTags.${sectionName}`)} />
        <ListCard hasTransitions>
          {sectionTags.map((tag) => (
            <ListRow
              key={tag.id}
              title={getErrorTagLabel(t, tag)}
              leading={tag.isArchived ? <IconTile icon={Archive} tone="neutral" /> : <IconTile icon={Tag} />}
              hasChevron
              onPress={() => onSelect(tag)}
            />
          ))}
        </ListCard>
      </Fragment>
    );
  });
}

type OpenSheet =
  { kind: 'actions'; errorTag: ErrorTagUsage } | { kind: 'label'; errorTag: ErrorTagUsage | null };

export function ErrorTagsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLiveQuery(listErrorTagUsages);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetProps = { errorTags: query.data ?? [], onClose: () => setSheet(null) };

  return (
    <Screen
      header={{ title: t('errorTags.title') }}
      footer={
        query.data && (
          <Button
            label={t('errorTags.newTag')}
            icon={Plus}
            shouldFill
            onPress={() => setSheet({ kind: 'label', errorTag: null })}
          />
        )
      }
    >
      <ScreenScrollView>
        <Text variant="secondary" color="textSecondary" style={styles.introduction}>
          {t('errorTags.introduction')}
        </Text>
        <QueryView query={query}>
          {(errorTags) => (
            <TagSections
              errorTags={errorTags}
              onSelect={(errorTag) => setSheet({ kind: 'actions', errorTag })}
            />
          )}
        </QueryView>
      </ScreenScrollView>
      {sheet?.kind === 'actions' && (
        <TagActionSheet
          {...sheetProps}
          errorTag={sheet.errorTag}
          onRename={() => setSheet({ ...sheet, kind: 'label' })}
        />
      )}
      {sheet?.kind === 'label' && <TagLabelSheet {...sheetProps} errorTag={sheet.errorTag} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
