import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useHasLargeText } from '../../hooks/useFontScale';

/** A decorative icon. `tone` is 'accent', 'notice' or 'danger'. */
export function IconTile({ icon: Icon, tone = 'accent', size = 44 }) {
  const palette = usePalette();
  if (useHasLargeText()) {
    return null;
  }
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: palette[`${tone}Tint`],
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Icon color={palette[tone]} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
