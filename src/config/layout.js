export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const RADII = {
  input: 12,
  tile: 12,
  card: 16,
  button: 16,
  result: 20,
  sheet: 24,
  header: 30,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 48;

/** Bottom padding that lets the last list row scroll clear of the floating "+" button. */
export const ADD_BUTTON_CLEARANCE = 96;

/** Centers content with the screen margin, and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: SPACING.screen,
};
