import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { useTheme } from '../theme/useTheme';
import { CoverIllustration } from './CoverIllustration';

/** Fills its parent with the tutor's cover photo or the theme's illustration. White text is readable on it. */
export const Cover = observer(function Cover(): ReactElement {
  const { dataUri } = useStores().coverPhoto;
  const { name } = useTheme();
  if (dataUri === null) return <CoverIllustration themeName={name} />;

  return (
    <View aria-hidden testID="cover-photo" style={StyleSheet.absoluteFill}>
      <Image source={{ uri: dataUri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The lowest opacity that gives white text a contrast of 4.5 over a white photo.
  scrim: { backgroundColor: 'rgba(0, 0, 0, 0.54)' },
});
