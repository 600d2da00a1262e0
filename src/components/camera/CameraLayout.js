import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme/metrics';

/**
 * Arranges everything over the preview in one column, so nothing overlaps at
 * any text size. Only `button` takes touches.
 */
export function CameraLayout({
  banners,
  caption,
  button,
  onCenterLayout,
  children,
}) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + GUTTER,
    paddingBottom: insets.bottom + GUTTER,
  };

  return (
    <View style={[styles.layout, insetStyle]}>
      <View style={styles.banners}>{banners}</View>
      <View onLayout={onCenterLayout} style={styles.center}>
        {children}
      </View>
      <View style={styles.bottomRow}>
        <View style={styles.caption}>{caption}</View>
        {button}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    gap: 4,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  banners: { flexShrink: 1, gap: 8, overflow: 'hidden', pointerEvents: 'none' },
  center: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  bottomRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, pointerEvents: 'none' },
});
