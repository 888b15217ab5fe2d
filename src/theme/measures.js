export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, footer: 32 };
export const RADIUS = { bar: 4, sm: 12, md: 16, lg: 20, xl: 24, pill: 999 };
export const ICON = { sm: 20, md: 24 };
export const TARGET = 44;
export const BUTTON_HEIGHT = 56;
export const COLUMN_WIDTH = 480;
