export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };
export const radii = { card: 22, group: 16, button: 14, input: 12, cover: 8, pill: 999 };
export const sizes = { touchTarget: 44, button: 48, input: 52, row: 54, maxContentWidth: 680 };
export const MOTION_DURATION_MS = 220;
