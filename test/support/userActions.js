import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

// React commits at the end of each `act`, so time advances in short steps.
const TIME_STEP_MS = 100;

export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

async function performGesture(testId) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
  // Gesture Handler applies a render's new callbacks in setImmediate.
  await advanceTime(1);
}

export function doubleTapPreview() {
  return performGesture('double-tap');
}

export function longPressPreview() {
  return performGesture('long-press');
}

/** `testId` is, for example, "interval-increment" or "speech-rate-decrement". */
export async function tapStepButton(testId, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await performGesture(testId);
  }
}

export async function pressControl(role, name) {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Like TalkBack, performs only an action that the element declares. */
export async function performScreenReaderAction(element, actionName) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function setAppState(appState) {
  await act(async () => AppState.emitChange(appState));
}
