import Check from 'lucide-react-native/icons/check';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { commonStrings, settingsStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { useHasLargeText } from '../../hooks/useFontScale';
import { useLenses } from '../../hooks/useLenses';
import { isLensMissing, selectLens } from '../../services/scanner/lenses';
import { FACING_OPTIONS } from '../../services/settings/records';
import { GUTTER, PRESSED_OPACITY, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';

export function CameraFacingSetting({ value, onChange }) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const lenses = useLenses();
  const facingInUse = selectLens(lenses, value)?.facing ?? value;

  return (
    <Card>
      <CardRow
        icon={SwitchCamera}
        title={settingsStrings.camera}
        description={settingsStrings.cameraDescription}
      />
      <View style={[styles.track, !hasLargeText && styles.horizontalTrack]}>
        {FACING_OPTIONS.map(facing => (
          <Segment
            key={facing}
            label={settingsStrings.facing[facing]}
            isSelected={facing === facingInUse}
            isDisabled={isLensMissing(lenses, facing)}
            onPress={() => onChange(facing)}
            style={!hasLargeText && styles.horizontalSegment}
          />
        ))}
      </View>
    </Card>
  );
}

// A selected button, since iOS announces the radio role and state in English.
function Segment({ label, isSelected, isDisabled, onPress, style }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={isDisabled ? `${label}, ${commonStrings.unavailable}` : label}
      accessibilityHint={settingsStrings.cameraDescription}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.segment,
        style,
        isSelected && styles.selectedSegment,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.labelRow}>
        {isSelected && <Check color={palette.onAccent} size={20} />}
        <Text
          style={[
            styles.label,
            isSelected && styles.selectedLabel,
            isDisabled && styles.disabledLabel,
          ]}
        >
          {label}
        </Text>
      </View>
      {isDisabled && (
        <Text style={styles.note}>{commonStrings.unavailable}</Text>
      )}
    </Pressable>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    track: {
      backgroundColor: palette.background,
      borderRadius: radii.control,
      marginBottom: GUTTER,
      marginHorizontal: GUTTER,
      padding: 4,
    },
    horizontalTrack: { flexDirection: 'row' },
    segment: {
      alignItems: 'center',
      borderRadius: radii.segment,
      justifyContent: 'center',
      minHeight: 52,
      padding: 4,
    },
    horizontalSegment: { flex: 1 },
    selectedSegment: { backgroundColor: palette.accent },
    pressed: { opacity: PRESSED_OPACITY },
    labelRow: { alignItems: 'center', flexDirection: 'row', gap: 4 },
    label: { ...typography.control, color: palette.text },
    selectedLabel: { color: palette.onAccent },
    disabledLabel: { color: palette.secondaryText },
    note: { ...typography.description, color: palette.secondaryText },
  });
