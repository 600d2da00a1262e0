import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { searchStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';

export function SearchField({ value, onChange }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);

  return (
    <View>
      <TextInput
        accessibilityRole="search"
        aria-label={searchStrings.queryLabel}
        placeholder={searchStrings.queryLabel}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Search color={palette.secondaryText} />
      </View>
      {value !== '' && (
        <Pressable
          accessibilityRole="button"
          aria-label={searchStrings.clearQuery}
          onPress={() => onChange('')}
          style={({ pressed }) => [
            styles.accessory,
            styles.clearButton,
            pressed && styles.pressed,
          ]}
        >
          <X color={palette.text} />
        </Pressable>
      )}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    input: {
      backgroundColor: palette.background,
      borderColor: palette.outline,
      borderRadius: radii.control,
      borderWidth: 1,
      color: palette.text,
      fontSize: typography.description.fontSize,
      minHeight: 52,
      paddingHorizontal: MIN_TOUCH_SIZE,
      paddingVertical: 8,
    },
    accessory: {
      alignItems: 'center',
      height: '100%',
      justifyContent: 'center',
      position: 'absolute',
      width: MIN_TOUCH_SIZE,
    },
    searchIcon: { left: 0, pointerEvents: 'none' },
    clearButton: { right: 0 },
    pressed: { opacity: PRESSED_OPACITY },
  });
