import { fireEvent, screen } from '@testing-library/react-native';

const HIDDEN = { includeHiddenElements: true };

export const SCREEN_SIZE = { width: 390, height: 844 };

export function getScannerControl() {
  return screen.getByRole('button', { name: 'Pemindai' });
}

export function getStepper(name) {
  return screen.getByRole('adjustable', { name });
}

// The test renderer has no layout engine.
function fireOverlayLayout() {
  fireEvent(screen.getByTestId('detection-overlay', HIDDEN), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...SCREEN_SIZE } },
  });
}

/** The drawn boxes, in screen coordinates. */
export function getDrawnBoxes() {
  fireOverlayLayout();
  return screen
    .queryAllByTestId('detection-box', HIDDEN)
    .map(({ props: { x, y, width, height } }) => ({ x, y, width, height }));
}

export function getDrawnLabels() {
  fireOverlayLayout();
  return screen.queryAllByTestId('detection-label', HIDDEN).map(label =>
    label
      .findAllByType('RNSVGTSpan')
      .map(span => span.props.content)
      .join(''),
  );
}

export function getAccessibleName({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel ?? props.children;
}

/** The accessible name of the element that last took screen-reader focus. */
export function getFocusedName(accessibility) {
  return getAccessibleName(accessibility.focusedElements.at(-1));
}

/** The interval, speed and camera, as a screen reader announces them. */
export function getSettingsValues() {
  return [
    getStepper('Interval').props['aria-valuetext'],
    getStepper('Kecepatan suara').props['aria-valuetext'],
    getAccessibleName(screen.getByRole('button', { selected: true })),
  ];
}
