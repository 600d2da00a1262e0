import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/PaletteContext';
import { GUTTER } from '../../theme/metrics';

/**
 * Keeps `action` on the center of the screen at any text size, because the
 * spoken prompt says that it is there. `header` and `children` scroll instead.
 */
export function CenteredActionLayout({ header, action, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.half}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.content, styles.headerContent]}
        >
          {header}
        </ScrollView>
      </View>
      <View style={styles.action}>{action}</View>
      <View style={styles.half}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ marginBottom: insets.bottom }}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    screen: { backgroundColor: palette.background, flex: 1 },
    half: { flex: 1 },
    content: { flexGrow: 1, gap: 12, padding: GUTTER },
    headerContent: { alignItems: 'center', justifyContent: 'flex-end' },
    action: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  });
