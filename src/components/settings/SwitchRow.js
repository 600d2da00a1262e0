import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';
import { PressableCardRow } from '../common/CardRow';

/** The whole row is the switch. Its check mark shows the state without color. */
export function SwitchRow({
  icon,
  title,
  description,
  value,
  isAvailable = true,
  onChange,
}) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const isOn = value && isAvailable;

  return (
    <PressableCardRow
      icon={icon}
      title={title}
      description={isAvailable ? description : commonStrings.unavailable}
      accessibilityRole="switch"
      aria-label={
        isAvailable ? title : `${title}, ${commonStrings.unavailable}`
      }
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={!isAvailable}
      onPress={() => onChange(!value)}
    >
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          !isAvailable && styles.trackDisabled,
        ]}
      >
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Check color={palette.accent} size={16} strokeWidth={3} />}
        </View>
      </View>
    </PressableCardRow>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    track: {
      backgroundColor: palette.background,
      borderColor: palette.outline,
      borderRadius: radii.pill,
      borderWidth: 2,
      padding: 2,
      width: 52,
    },
    trackOn: {
      alignItems: 'flex-end',
      backgroundColor: palette.accent,
      borderColor: palette.accent,
    },
    trackDisabled: { opacity: 0.35 },
    thumb: {
      alignItems: 'center',
      backgroundColor: palette.outline,
      borderRadius: radii.pill,
      height: 24,
      justifyContent: 'center',
      width: 24,
    },
    thumbOn: { backgroundColor: palette.onAccent },
  });
