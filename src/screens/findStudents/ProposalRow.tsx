import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentProposal } from '../../domain/proposeStudents';
import { Badge } from '../../ui/Badge';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { useIsNarrowerThan } from '../../ui/useIsNarrowerThan';

const MIN_WIDTH_WITH_BADGE = 300;

interface ProposalRowProps {
  proposal: StudentProposal;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ProposalRow({ proposal, ...checkboxProps }: ProposalRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_WITH_BADGE);
  const { name, lessonCount: count, platform, isLikelyStudent } = proposal;
  if (!isLikelyStudent)
    return <CheckboxRow {...checkboxProps} label={name} subtitle={t('findStudents.unsure', { count })} />;

  const countText = t('common.lessonCount', { count });
  const platformText = t(`common.platforms.${platform}`);
  return (
    <CheckboxRow
      {...checkboxProps}
      label={name}
      subtitle={isNarrow ? `${countText} · ${platformText}` : countText}
      trailing={!isNarrow && <Badge label={platformText} />}
    />
  );
}
