import * as fc from 'fast-check';

import * as limits from '../constants/limits';
import { TEMPLATE_IDS } from '../constants/templates';
import { buildCycle, FIVE_DASHBOARDS } from '../test/helpers/configFixtures';
import { configSchema, dashboardSchema } from './configSchema';
import { normalizeConfig } from './configUpdates';
import { parseExportFile, serializeExportFile } from './exportFile';

const identifier = fc.stringMatching(/^[\w.-]{1,64}$/);
const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'"\\\n\r\t\u2028\uFEFF\uD800é') }),
);
const time = fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/);
const generateFraction = (range) => fc.double({ ...range, noNaN: true });

const dashboard = fc
    .record({
        id: identifier,
        name: text,
        url: fc.oneof(
            fc.webUrl({ withQueryParameters: true, withFragments: true }),
            text.map((path) => `nas.local:3000/${path}`),
        ),
        templateId: fc.constantFrom(...TEMPLATE_IDS),
        idleSecondsOverride: fc.option(fc.integer(limits.IDLE_SEC_RANGE)),
        injectScript: fc.option(text),
        allowInsecureLocal: fc.boolean(),
        credentialRef: fc.option(identifier),
        basicLoginRef: fc.option(identifier),
        reloadIntervalSec: fc.option(fc.integer(limits.RELOAD_INTERVAL_SEC_RANGE)),
        returnToStartPage: fc.boolean(),
        sortIndex: fc.nat(9),
        createdAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
    })
    .filter((fields) => dashboardSchema.safeParse(fields).success);

function generateCycle(dashboardIds) {
    const generateEntry = (dashboardId) =>
        fc.record({
            dashboardId: fc.constant(dashboardId),
            order: fc.nat(9),
            durationSec: fc.integer(limits.CYCLE_DURATION_SEC_RANGE),
        });
    return fc.record({
        enabled: fc.boolean(),
        dimMode: fc.constantFrom('applyAcrossCycle', 'disabledWhileCycling'),
        preload: fc.boolean(),
        entries: fc.subarray(dashboardIds).chain((ids) => fc.tuple(...ids.map(generateEntry))),
    });
}

function generateSettings(dashboardIds) {
    return fc
        .record({
            activeDashboardId: fc.constantFrom(null, ...dashboardIds),
            idleSec: fc.integer(limits.IDLE_SEC_RANGE),
            dimLevel: generateFraction(limits.DIM_LEVEL_RANGE),
            fadeMs: fc.integer(limits.FADE_MS_RANGE),
            keepAwake: fc.boolean(),
            managedBrightness: fc.boolean(),
            brightness: generateFraction(limits.BRIGHTNESS_RANGE),
            overlayColor: fc.stringMatching(/^#[\da-fA-F]{6}$/),
            nightEnabled: fc.boolean(),
            nightStart: time,
            nightEnd: time,
            nightDimLevel: generateFraction(limits.NIGHT_DIM_LEVEL_RANGE),
            proximityEnabled: fc.boolean(),
            proximityAwaySec: fc.integer(limits.AWAY_SEC_RANGE),
            proximitySensitivity: fc.constantFrom('low', 'medium', 'high'),
        })
        .filter(({ nightStart, nightEnd }) => nightStart !== nightEnd);
}

const buildStoredConfig = (fields) => normalizeConfig(configSchema.parse(fields));

const storedConfig = fc
    .uniqueArray(dashboard, { maxLength: limits.PRO_DASHBOARD_LIMIT, selector: ({ id }) => id })
    .chain((dashboards) => {
        const ids = dashboards.map(({ id }) => id);
        return fc.record({
            dashboards: fc.constant(dashboards),
            cycle: generateCycle(ids),
            settings: generateSettings(ids),
        });
    })
    .map(buildStoredConfig);

/** Appends `character` to `prefix` as many times as the dashboard `field` accepts. */
function buildLongestValue(field, prefix, character) {
    let value = prefix;
    for (let repeatCount = 2 ** 15; repeatCount >= 1; repeatCount /= 2) {
        const candidate = value + character.repeat(repeatCount);
        if (dashboardSchema.shape[field].safeParse(candidate).success) value = candidate;
    }
    return value;
}

test('export followed by import is the identity', () => {
    fc.assert(
        fc.property(storedConfig, (config) => {
            expect(parseExportFile(serializeExportFile(config))).toEqual({
                config,
                addressLogins: [],
            });
        }),
        { seed: 20270109, numRuns: 500 },
    );
});

test.each([
    ['quotes', '"'],
    ['line breaks', '\n'],
    ['control characters', '\u0001'],
    ['three-byte characters', '語'],
    ['lone surrogates', '\uD800'],
])(
    'the largest valid configuration of %s exports within the import limit',
    (description, character) => {
        const dashboards = FIVE_DASHBOARDS.map(({ id }) => ({
            id: buildLongestValue('id', id, 'x'),
            name: buildLongestValue('name', 'A', character),
            url: buildLongestValue('url', 'http://a/', character),
            injectScript: buildLongestValue('injectScript', '', character),
            credentialRef: buildLongestValue('credentialRef', '', 'x'),
            basicLoginRef: buildLongestValue('basicLoginRef', '', 'x'),
        }));
        const config = buildStoredConfig({ dashboards, cycle: buildCycle(dashboards) });

        expect(parseExportFile(serializeExportFile(config)).error).toBeUndefined();
    },
);
