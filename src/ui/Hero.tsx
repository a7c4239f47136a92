import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';

interface HeroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Centers the hero, with a larger illustration, on a screen that has no other content. */
  isAlone?: boolean;
}

/** The illustrated introduction at the top of an explanatory screen. */
export function Hero({ illustration, title, message, isAlone }: HeroProps): ReactElement {
  return (
    <Column gap={isAlone ? 'xl' : 'md'} style={[styles.hero, isAlone && styles.alone]}>
      <Illustration name={illustration} width={isAlone ? 240 : 160} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="nameTitle" isCentered maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  alone: { flexGrow: 1, justifyContent: 'center' },
  text: { maxWidth: '100%' },
});
