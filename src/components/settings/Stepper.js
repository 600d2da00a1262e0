import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { GUTTER, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { createActionProps } from '../common/accessibilityActions';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';
import { LargeText } from '../common/LargeText';
import { StepButton } from './StepButton';

/** A card that a screen reader treats as one adjustable control. */
export function Stepper({
  icon,
  title,
  description,
  options,
  value,
  valueText,
  unit,
  spokenValue,
  onChange,
  testID,
}) {
  const styles = useStyles(createStyles);
  const valueIndex = options.indexOf(value);
  const canDecrement = valueIndex > 0;
  const canIncrement = valueIndex < options.length - 1;

  function decrementValue() {
    if (canDecrement) {
      onChange(options[valueIndex - 1]);
    }
  }

  function incrementValue() {
    if (canIncrement) {
      onChange(options[valueIndex + 1]);
    }
  }

  return (
    <Card>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={title}
        aria-valuetext={spokenValue}
        accessibilityHint={description}
        {...createActionProps({
          standardActions: {
            increment: incrementValue,
            decrement: decrementValue,
          },
        })}
      >
        <View aria-hidden>
          <CardRow icon={icon} title={title} description={description} />
          <View style={styles.controls}>
            <StepButton
              icon={Minus}
              isDisabled={!canDecrement}
              onPress={decrementValue}
              testID={`${testID}-decrement`}
            />
            <View style={styles.readout}>
              <View style={styles.value}>
                <LargeText variant="title">{valueText}</LargeText>
                {unit && <Text style={styles.unit}>{unit}</Text>}
              </View>
              <View style={styles.meter}>
                {options.map(option => (
                  <View
                    key={option}
                    style={[styles.tick, option <= value && styles.filledTick]}
                  />
                ))}
              </View>
            </View>
            <StepButton
              icon={Plus}
              isDisabled={!canIncrement}
              onPress={incrementValue}
              testID={`${testID}-increment`}
            />
          </View>
        </View>
      </View>
    </Card>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    controls: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 4,
      paddingBottom: GUTTER,
      paddingHorizontal: GUTTER,
    },
    readout: { alignItems: 'center', flex: 1, gap: 4 },
    value: {
      alignItems: 'baseline',
      columnGap: 4,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
    },
    unit: { ...typography.description, color: palette.secondaryText },
    meter: { flexDirection: 'row', gap: 4, width: '80%' },
    tick: {
      backgroundColor: palette.border,
      borderRadius: radii.pill,
      flex: 1,
      height: 6,
    },
    filledTick: { backgroundColor: palette.accent },
  });
