import { z } from 'zod';

import {
    configSchema,
    cycleEntrySchema,
    cycleSchema,
    dashboardSchema,
    SCHEMA_VERSION,
    settingsSchema,
} from './configSchema';
import { normalizeConfig } from './configUpdates';
import { parseJson } from './json';

const envelopeSchema = z.looseObject({ schemaVersion: z.int().min(1) });

/** Omits each invalid field, so that parsing fills in its default. */
function pickValidFields(objectSchema, storedObject) {
    const validEntries = Object.entries(objectSchema.shape)
        .filter(([field]) => storedObject?.[field] !== undefined)
        .filter(([field, fieldSchema]) => fieldSchema.safeParse(storedObject[field]).success)
        .map(([field]) => [field, storedObject[field]]);
    return Object.fromEntries(validEntries);
}

function repairDashboard(storedDashboard, index) {
    return {
        id: `dashboard-${index + 1}`,
        name: `Dashboard ${index + 1}`,
        sortIndex: index,
        ...pickValidFields(dashboardSchema, storedDashboard),
    };
}

function repairCycle(storedCycle) {
    const storedEntries = Array.isArray(storedCycle?.entries) ? storedCycle.entries : [];
    const entries = storedEntries
        .map((entry, index) => ({ order: index, ...pickValidFields(cycleEntrySchema, entry) }))
        .filter((entry) => entry.dashboardId);
    const entriesByDashboardId = new Map(entries.map((entry) => [entry.dashboardId, entry]));
    return {
        ...pickValidFields(cycleSchema, storedCycle),
        entries: [...entriesByDashboardId.values()],
    };
}

function repairSettings(storedSettings) {
    const settings = pickValidFields(settingsSchema, storedSettings);
    // Valid fields can fail together in one way only: an empty night window.
    return settingsSchema.safeParse(settings).success
        ? settings
        : { ...settings, nightStart: undefined, nightEnd: undefined };
}

/**
 * Reads the stored value. An invalid field takes its default. A dashboard's address has no default,
 * so an invalid one makes the value unreadable, which protects it from being overwritten.
 *
 * @returns {{ status: 'ready', config: object } | { status: 'unreadable' | 'newerVersion' }}
 */
export function parseStoredConfig(storedText) {
    const stored = parseJson(storedText, envelopeSchema);
    if (!stored) return { status: 'unreadable' };
    if (stored.schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };

    const { dashboards } = stored;
    const result = configSchema.safeParse({
        dashboards: Array.isArray(dashboards) ? dashboards.map(repairDashboard) : dashboards,
        cycle: repairCycle(stored.cycle),
        settings: repairSettings(stored.settings),
    });
    return result.success
        ? { status: 'ready', config: normalizeConfig(result.data) }
        : { status: 'unreadable' };
}

export function serializeStoredConfig(config) {
    return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...config });
}
