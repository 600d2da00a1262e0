import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { settingsStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

function GearButtonView() {
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={settingsStrings.title}
      onPress={() => navigation.navigate('Settings')}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Settings color={palette.background} size={28} />
    </Pressable>
  );
}

export const GearButton = memo(GearButtonView);

const createStyles = palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      backgroundColor: palette.text,
      borderColor: palette.background,
      borderRadius: radii.pill,
      borderWidth: 2,
      height: 56,
      justifyContent: 'center',
      width: 56,
    },
    pressed: { backgroundColor: palette.accent },
  });
