import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { LargeText } from './LargeText';

/**
 * A header over scrolling content. The native header's back button would be
 * announced in the system language, which may not be Indonesian.
 */
export function StackScreenLayout({ title, headerAccessory, children }) {
  const { goBack } = useNavigation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      collapsable={false}
      onAccessibilityEscape={() => goBack()}
      style={styles.screen}
    >
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.titleRow}>
          <Pressable
            accessibilityRole="button"
            aria-label={commonStrings.back}
            onPress={() => goBack()}
            style={({ pressed }) => [styles.back, pressed && styles.pressed]}
          >
            <ChevronLeft color={palette.text} size={28} />
          </Pressable>
          <LargeText
            accessibilityRole="header"
            variant="heading"
            style={styles.title}
          >
            {title}
          </LargeText>
        </View>
        {headerAccessory && (
          <View style={styles.accessory}>{headerAccessory}</View>
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + 2 * GUTTER },
        ]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    screen: { backgroundColor: palette.background, flex: 1 },
    header: {
      backgroundColor: palette.surface,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    titleRow: { alignItems: 'center', flexDirection: 'row', padding: 8 },
    back: {
      alignItems: 'center',
      borderRadius: radii.pill,
      height: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
    },
    pressed: { backgroundColor: palette.border },
    title: { flex: 1 },
    accessory: { marginBottom: 12, marginHorizontal: GUTTER },
    content: { gap: 20, padding: GUTTER },
  });
