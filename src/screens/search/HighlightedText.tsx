import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { findMatchRanges, type SearchTerms } from '../../domain/searchTerms';
import { createStylesHook } from '../../ui/theme/useTheme';

/** Inline content for a Text, whose font it inherits. */
export function HighlightedText({ text, terms }: { text: string; terms: SearchTerms }): ReactElement {
  const styles = useStyles();
  const ranges = findMatchRanges(text, terms);
  return (
    <>
      {ranges.map(({ startIndex, endIndex }, rangeIndex) => (
        <Fragment key={startIndex}>
          {text.slice(ranges[rangeIndex - 1]?.endIndex ?? 0, startIndex)}
          <NativeText style={styles.match}>{text.slice(startIndex, endIndex)}</NativeText>
        </Fragment>
      ))}
      {text.slice(ranges[ranges.length - 1]?.endIndex ?? 0)}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { color: colors.accent, backgroundColor: colors.accentMuted, fontWeight: '600' },
}));
