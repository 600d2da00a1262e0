export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.7;

export const radii = { segment: 12, control: 16, card: 20, pill: 999 };
