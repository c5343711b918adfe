/** Sizes are in points. Spacing comes in steps of 4. */
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const OUTLINE_WIDTH = 2;

export const RADII = { badge: 4, control: 6, card: 8, sheet: 16 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

export const FONT_FAMILIES = {
  light: 'Barlow-Light',
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semibold: 'Barlow-SemiBold',
} as const;

export const FONT_SIZES = {
  display: 30,
  title: 24,
  heading: 20,
  body: 16,
  caption: 14,
  small: 12,
} as const;
