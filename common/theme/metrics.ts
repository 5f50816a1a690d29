export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const RADII = { control: 12, tile: 16, card: 24, pill: 999 };
export const CARD_SHADOW = '0 4px 14px #121A330D';
export const OVERLAY_SHADOW = '0 8px 28px #0D112059';
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
