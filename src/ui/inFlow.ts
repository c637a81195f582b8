/**
 * React Native for Web positions every element, and browsers give each such element a paint layer.
 * A long table has a thousand, which all move when a row opens, so plain content opts out.
 */
export const IN_FLOW: object = { position: 'static', zIndex: 'auto' };
