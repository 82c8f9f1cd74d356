export const SCREEN_MARGIN = 16;
export const CONTROL_RADIUS = 12;
export const PANEL_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
