const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  chip: 10,
  control: 12,
  button: 14,
  card: 18,
  header: 20,
  hero: 32,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_CLEARANCE = 80;

export default spacing;
