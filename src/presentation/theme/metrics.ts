export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  thumbnail: 12,
  input: 14,
  card: 16,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  input: 52,
  button: 54,
  header: 56,
  icon: 22,
  smallIcon: 18,
};
