// Leaves two frames of the 150 ms in which a touch must clear the overlay.
export const WAKE_FADE_MS = 100;
export const CROSS_FADE_MS = 300;

export const THREE_FINGER_LONG_PRESS_MS = 2000;
export const CORNER_LONG_PRESS_MS = 3000;
export const CORNER_SIZE = 80;
export const PULL_EDGE_HEIGHT = 56;
export const PULL_TRIGGER_DISTANCE = 110;

export const LOAD_TIMEOUT_MS = 30_000;
export const LOAD_SETTLE_MS = 1000;
// Leaves a second for the load, so that a page is back within 30 s of its server.
export const RETRY_DELAY_MS = 29_000;
export const OFFLINE_GRACE_MS = 5000;

export const CRASH_BACKOFF = { initialMs: 1000, maxMs: 240_000 };
export const CRASH_COUNT_RESET_MS = 300_000;
export const HEARTBEAT_INTERVAL_MS = 5000;
export const MAX_MISSED_HEARTBEAT_COUNT = 4;
