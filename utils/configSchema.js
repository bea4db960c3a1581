import { z } from 'zod';

import * as limits from '../constants/limits';
import { TEMPLATE_IDS } from '../constants/templates';
import { colors } from '../constants/theme';
import { getByteLength } from './byteLength';
import { parseHttpUrl } from './httpUrl';

export const SCHEMA_VERSION = 1;

// JSON writes each of these as six bytes, which could take an export past the import limit.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0e-\x1f]/;

const createIntegerSchema = ({ min, max }) => z.int().min(min).max(max);
const createFractionSchema = ({ min, max }) => z.number().min(min).max(max);
const areUnique = (values) => new Set(values).size === values.length;

// Ids and references become part of keychain keys, which allow only these characters.
const identifierSchema = z
    .string()
    .max(512)
    .regex(/^[\w.-]+$/, 'Use only letters, digits, . _ and -.');
const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 22:00.');

/** Validates an address as typed, and outputs `{ url, basicAuth }`. */
export const addressSchema = z.string().transform((urlText, context) => {
    const address = parseHttpUrl(urlText);
    if (!address.error) return address;
    context.issues.push({ code: 'custom', message: address.error, input: urlText });
    return z.NEVER;
});

export const dashboardSchema = z.object({
    id: identifierSchema.max(64),
    name: z
        .string()
        // A pasted or imported name can contain line breaks and other control characters.
        .overwrite((name) => name.replace(/[\0-\x1f]+/g, ' '))
        .trim()
        .min(1, 'Enter a name.')
        .refine(
            (name) => [...name].length <= limits.MAX_DASHBOARD_NAME_LENGTH,
            `Use ${limits.MAX_DASHBOARD_NAME_LENGTH} characters or fewer.`,
        ),
    url: addressSchema.transform((address) => address.url),
    templateId: z.enum(TEMPLATE_IDS).default('custom'),
    idleSecondsOverride: createIntegerSchema(limits.IDLE_SEC_RANGE).nullable().default(null),
    injectScript: z
        .string()
        .refine(
            (script) => getByteLength(script) <= limits.MAX_SCRIPT_BYTES,
            `Shorten the script to ${limits.MAX_SCRIPT_BYTES / 1000} kB or less.`,
        )
        .refine(
            (script) => !CONTROL_CHARACTER_PATTERN.test(script),
            'Remove the invisible control characters from the script.',
        )
        .nullable()
        .default(null),
    allowInsecureLocal: z.boolean().default(false),
    credentialRef: identifierSchema.nullable().default(null),
    basicLoginRef: identifierSchema.nullable().default(null),
    reloadIntervalSec: createIntegerSchema(limits.RELOAD_INTERVAL_SEC_RANGE)
        .nullable()
        .default(null),
    returnToStartPage: z.boolean().default(false),
    sortIndex: z.int().min(0).default(0),
    createdAt: z.iso.datetime({ offset: true }).default(() => new Date().toISOString()),
});

export const cycleEntrySchema = z.object({
    dashboardId: identifierSchema,
    order: z.int().min(0).default(0),
    durationSec: createIntegerSchema(limits.CYCLE_DURATION_SEC_RANGE).default(30),
});

export const cycleSchema = z.object({
    enabled: z.boolean().default(false),
    dimMode: z.enum(['applyAcrossCycle', 'disabledWhileCycling']).default('applyAcrossCycle'),
    preload: z.boolean().default(true),
    entries: z
        .array(cycleEntrySchema)
        .refine(
            (entries) => areUnique(entries.map((entry) => entry.dashboardId)),
            'A dashboard can be in the cycle only once.',
        )
        .default([]),
});

export const settingsSchema = z
    .object({
        activeDashboardId: identifierSchema.nullable().default(null),
        idleSec: createIntegerSchema(limits.IDLE_SEC_RANGE).default(120),
        dimLevel: createFractionSchema(limits.DIM_LEVEL_RANGE).default(0.8),
        fadeMs: createIntegerSchema(limits.FADE_MS_RANGE).default(800),
        keepAwake: z.boolean().default(true),
        managedBrightness: z.boolean().default(false),
        brightness: createFractionSchema(limits.BRIGHTNESS_RANGE).default(0.8),
        overlayColor: z
            .string()
            .regex(/^#[\da-f]{6}$/i, 'Use a colour such as #331400.')
            .default(colors.black),
        nightEnabled: z.boolean().default(false),
        nightStart: timeSchema.default('22:00'),
        nightEnd: timeSchema.default('06:00'),
        nightDimLevel: createFractionSchema(limits.NIGHT_DIM_LEVEL_RANGE).default(0.95),
        proximityEnabled: z.boolean().default(false),
        proximityAwaySec: createIntegerSchema(limits.AWAY_SEC_RANGE).default(30),
        proximitySensitivity: z.enum(['low', 'medium', 'high']).default('medium'),
    })
    .refine((settings) => settings.nightStart !== settings.nightEnd, {
        path: ['nightEnd'],
        message: 'Choose different start and end times.',
    });

/** The whole data model. It validates every write, the stored value and imported files. */
export const configSchema = z.object({
    dashboards: z
        .array(dashboardSchema)
        .max(limits.PRO_DASHBOARD_LIMIT, `The limit is ${limits.PRO_DASHBOARD_LIMIT} dashboards.`)
        .refine(
            (dashboards) => areUnique(dashboards.map((dashboard) => dashboard.id)),
            'Two dashboards have the same id.',
        )
        .default([]),
    cycle: cycleSchema.prefault({}),
    settings: settingsSchema.prefault({}),
});

export function createDefaultConfig() {
    return configSchema.parse({});
}
