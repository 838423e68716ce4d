// Two taps this close in time and place are one double tap, whatever has appeared between them.
export const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_REACH = 28;
