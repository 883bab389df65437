export const REQUEST_TIMEOUT_MS = 10_000;
export const RECONNECT_INTERVAL_MS = 5_000;
export const POLL_INTERVAL_MS = 30_000;
export const INPUT_DEBOUNCE_MS = 250;
export const TOAST_DURATION_MS = 4_000;
export const CODE_RESEND_DELAY_MS = 30_000;
