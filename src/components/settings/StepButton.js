import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { PRESSED_OPACITY, radii } from '../../theme/metrics';

// A slow, careful press is still a tap; a drag belongs to the scroll view.
const MAX_PRESS_DURATION_MS = 10_000;
const MAX_PRESS_DISTANCE = 24;

/** For touch only: a screen reader adjusts the enclosing Stepper instead. */
export function StepButton({ icon: Icon, isDisabled, onPress, testID }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isPressed, setIsPressed] = useState(false);

  // Declared outside the chain, where Babel would compile them as worklets.
  const handlePressIn = () => setIsPressed(true);
  const handlePressOut = () => setIsPressed(false);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onBegin(handlePressIn)
    .onStart(onPress)
    .onFinalize(handlePressOut)
    .withTestId(testID);

  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        testID={testID}
        style={[
          styles.button,
          isDisabled && styles.disabled,
          isPressed && styles.pressed,
        ]}
      >
        <Icon
          color={isDisabled ? palette.outline : palette.onAccent}
          size={28}
        />
      </View>
    </GestureDetector>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      backgroundColor: palette.accent,
      borderColor: palette.accent,
      borderRadius: radii.control,
      borderWidth: 1,
      height: 56,
      justifyContent: 'center',
      width: 56,
    },
    disabled: {
      backgroundColor: palette.surface,
      borderColor: palette.outline,
      borderStyle: 'dashed',
    },
    pressed: { opacity: PRESSED_OPACITY },
  });
