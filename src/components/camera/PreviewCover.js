import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** Dims the preview while paused, and hides it while it has no live frames. */
export function PreviewCover({ status }) {
  const palette = usePalette();
  if (status === 'scanning') {
    return null;
  }
  const backgroundColor =
    status === 'paused' ? palette.scrim : palette.background;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}
