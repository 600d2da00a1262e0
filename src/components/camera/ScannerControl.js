import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cameraStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { createActionProps } from '../common/accessibilityActions';

// A finger drifts while the other hand aims the phone.
const MAX_LONG_PRESS_DISTANCE = 40;

function createPreviewGesture(scanner) {
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(scanner.togglePause)
    .withTestId('double-tap');
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .maxDistance(MAX_LONG_PRESS_DISTANCE)
    .onStart(scanner.explainFrame)
    .withTestId('long-press');
  return Gesture.Race(doubleTap, longPress);
}

/**
 * The whole preview as one control. A screen reader consumes the double-tap,
 * and sends `activate` on Android and `onAccessibilityTap` on iOS instead.
 */
function ScannerControlView({ status, isScreenActive }) {
  const { scanner } = useServices();
  const { actionLabel, toggleSearch } = useObjectSearch();
  const controlRef = useScreenReaderFocus(isScreenActive);
  const gesture = useMemo(() => createPreviewGesture(scanner), [scanner]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={controlRef}
        accessible
        accessibilityRole="button"
        aria-label={cameraStrings.scanner}
        aria-valuetext={cameraStrings.status[status]}
        accessibilityHint={cameraStrings.activationHint[status]}
        onAccessibilityTap={scanner.togglePause}
        {...createActionProps({
          standardActions: {
            activate: scanner.togglePause,
            longpress: scanner.explainFrame,
          },
          customActions: {
            [cameraStrings.explain]: scanner.explainFrame,
            [actionLabel]: toggleSearch,
          },
        })}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

// Each render of GestureDetector reconfigures its native handlers.
export const ScannerControl = memo(ScannerControlView);
