import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/ViewCapture';
import { consumeTemporaryFile } from './consumeTemporaryFile';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    // On iOS, the default drawViewHierarchyInRect can return a blank image for a view taller than the screen.
    const location = await captureRef(view as View, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: true,
    });
    // iOS returns a path, and Android returns a URI.
    return consumeTemporaryFile(location.startsWith('file://') ? location : `file://${location}`);
  },
};
