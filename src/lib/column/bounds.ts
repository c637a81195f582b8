export const MAX_ALPHA = 100;
export const MAX_Q = 5;
export const MAX_REFLUX = 1000;
export const MAX_STAGES = 200;

/** R within this part of Rmin is a pinch. */
export const PINCH_BAND = 1e-6;
