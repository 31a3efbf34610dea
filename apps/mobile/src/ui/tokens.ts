export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 12, photo: 12, button: 16, card: 18, sheet: 28, full: 999 } as const;

export const SCREEN_MARGIN = 16;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const READABLE_WIDTH = 640;

export const FLOATING_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.16)';
export const DISABLED_OPACITY = 0.4;
export const MAX_FONT_SCALE = 2;
/** For text that cannot reflow: a header bar, or a cell of a fixed grid. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
