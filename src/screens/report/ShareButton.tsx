import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useIsNarrowerThan } from '../../ui/useIsNarrowerThan';

/** Below this width, two buttons fit side by side only with the format as their label. */
const MIN_FULL_LABEL_WIDTH = 375;

const FORMAT_PROPS = {
  image: { icon: ImageIcon, variant: 'secondary' },
  pdf: { icon: FileText, variant: 'primary' },
} as const;

interface ShareButtonProps {
  format: keyof typeof FORMAT_PROPS;
  isBusy: boolean;
  onPress: () => unknown;
}

/** A footer button that shares a document. */
export function ShareButton({ format, ...buttonProps }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const fullLabel = t(`report.share.${format}`);
  return (
    <Button
      label={useIsNarrowerThan(MIN_FULL_LABEL_WIDTH) ? t(`report.formats.${format}`) : fullLabel}
      accessibilityLabel={fullLabel}
      shouldFill
      {...FORMAT_PROPS[format]}
      {...buttonProps}
    />
  );
}
