export const FREE_DASHBOARD_LIMIT = 1;
export const PRO_DASHBOARD_LIMIT = 5;
export const MIN_CYCLE_ENTRY_COUNT = 2;

export const MAX_DASHBOARD_NAME_LENGTH = 40;
export const MAX_URL_LENGTH = 4096;
export const MAX_SCRIPT_BYTES = 20_000;
export const MAX_EXPORT_FILE_BYTES = 256_000;

export const IDLE_SEC_RANGE = { min: 15, max: 3600 };
export const DIM_LEVEL_RANGE = { min: 0, max: 0.95 };
export const NIGHT_DIM_LEVEL_RANGE = { min: 0, max: 0.98 };
export const FADE_MS_RANGE = { min: 200, max: 3000 };
export const BRIGHTNESS_RANGE = { min: 0, max: 1 };
export const AWAY_SEC_RANGE = { min: 5, max: 300 };
export const CYCLE_DURATION_SEC_RANGE = { min: 10, max: 3600 };
export const RELOAD_INTERVAL_SEC_RANGE = { min: 60, max: 86_400 };

export const IDLE_PRESETS_SEC = [30, 60, 120, 300, 600];
