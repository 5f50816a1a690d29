export { TONES, type ColorRole, type Tone } from './colors';
export { createStylesHook } from './createStylesHook';
export * from './metrics';
export { FONT_ASSETS, TEXT_VARIANTS, type TextVariant } from './textVariants';
export { useColors } from './useColors';
