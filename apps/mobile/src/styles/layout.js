export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { control: 12, tabBar: 16, card: 18, sheet: 20, round: 999 };

export const sizes = { touchTarget: 44, button: 48, input: 56, iconDisc: 40, icon: 20 };

export const motion = { pressScale: 0.97, shortMs: 150, longMs: 250 };
