import { MAX_EXPORT_FILE_BYTES } from '../constants/limits';
import {
    ENERGY,
    FIVE_DASHBOARDS,
    KITCHEN,
    LONGEST_DASHBOARD,
} from '../test/helpers/configFixtures';
import { buildExportFileText } from '../test/helpers/exportFileFixtures';
import {
    configSchema,
    cycleEntrySchema,
    cycleSchema,
    dashboardSchema,
    settingsSchema,
} from './configSchema';
import { parseExportFile, serializeExportFile } from './exportFile';
import { FIELD_LABELS } from './exportFileLabels';

const { config: CONFIG } = parseExportFile(
    buildExportFileText({
        dashboards: [{ ...KITCHEN, injectScript: 'first();\nsecond();' }, ENERGY],
    }),
);
const FILE_TEXT = serializeExportFile(CONFIG);

const parseFields = (fields) => parseExportFile(buildExportFileText(fields));

function mapObjects(jsonText, mapObject) {
    return JSON.stringify(JSON.parse(jsonText), (key, value) =>
        value && typeof value === 'object' && !Array.isArray(value) ? mapObject(value) : value,
    );
}

const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());

describe('serializeExportFile', () => {
    test('writes the format name and schema version beside the configuration', () => {
        expect(JSON.parse(FILE_TEXT)).toEqual({
            format: 'duskpanel-config',
            schemaVersion: 1,
            ...CONFIG,
        });
    });

    test('is independent of key order', () => {
        const reorderedConfig = JSON.parse(mapObjects(JSON.stringify(CONFIG), reverseKeys));
        expect(serializeExportFile(reorderedConfig)).toBe(FILE_TEXT);
    });
});

describe('parseExportFile', () => {
    test.each([
        ['a byte-order mark', `\uFEFF${FILE_TEXT}`],
        ['CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
        ['reordered keys', mapObjects(FILE_TEXT, reverseKeys)],
        ['unknown keys', mapObjects(FILE_TEXT, (object) => ({ ...object, comment: 'mine' }))],
        ['exactly the maximum size', FILE_TEXT.padEnd(MAX_EXPORT_FILE_BYTES)],
    ])('accepts a file with %s', (description, fileText) => {
        expect(parseExportFile(fileText).config).toEqual(CONFIG);
    });

    test('separates a login from its address', () => {
        const { config, addressLogins } = parseFields({
            dashboards: [{ ...KITCHEN, url: 'ana:p%40ss@NAS.local:3000' }, ENERGY],
        });
        const url = 'http://nas.local:3000/';
        expect(config.dashboards[0].url).toBe(url);
        expect(addressLogins).toEqual([
            { dashboardId: 'kitchen', url, basicAuth: { username: 'ana', password: 'p@ss' } },
        ]);
    });

    test.each([
        ['an empty file', ' \n', 'is empty'],
        ['one byte over the limit', FILE_TEXT.padEnd(MAX_EXPORT_FILE_BYTES + 1), '256 kB'],
        ['multi-byte text over the limit', '€'.repeat(MAX_EXPORT_FILE_BYTES / 2), '256 kB'],
        ['text that is not JSON', '<html></html>', 'isn’t a Duskpanel setup'],
        ['UTF-16 text', Buffer.from(FILE_TEXT, 'utf16le').toString(), 'UTF-8'],
        ['JSON of another format', '{"dashboards":[]}', 'isn’t a Duskpanel setup'],
        ['JSON null', 'null', 'isn’t a Duskpanel setup'],
        ['a missing comma', FILE_TEXT.replace('"Kitchen",', '"Kitchen"'), 'near line 8'],
        ['a comment', FILE_TEXT.replace('"Kitchen",', '"Kitchen", // wall'), 'near line 7'],
        ['unquoted text', FILE_TEXT.replace('"Kitchen"', 'Kitchen'), 'near line 7'],
        ['a truncated file', FILE_TEXT.slice(0, 200), 'cut short'],
        [
            'nesting deeper than the call stack',
            `["duskpanel-config",${'['.repeat(99_999)}`,
            'damaged',
        ],
    ])('refuses %s', (description, fileText, expectedCause) => {
        expect(parseExportFile(fileText)).toEqual({
            error: expect.stringContaining(expectedCause),
        });
    });

    test('reports a newer version instead of its unknown field types', () => {
        expect(parseFields({ schemaVersion: 2, dashboards: {} }).error).toMatch('newer Duskpanel');
    });

    test.each([
        [{ dashboards: undefined }, '“Dashboards” (dashboards) in the file. It is missing.'],
        [
            { schemaVersion: '1' },
            '(schemaVersion) in the file. It must be a number, without quotes.',
        ],
        [{ dashboards: [KITCHEN, null] }, 'Check dashboard 2. It must be a group of values'],
        [{ dashboards: [KITCHEN, KITCHEN] }, 'Two dashboards have the same id.'],
        [{ dashboards: [...FIVE_DASHBOARDS, LONGEST_DASHBOARD] }, 'The limit is 5 dashboards.'],
        [
            { dashboards: [{ ...KITCHEN, name: ' ' }] },
            '“Name” (name) in dashboard 1. Enter a name.',
        ],
        [
            { dashboards: [{ ...KITCHEN, url: 'nas::80' }] },
            '“Address” (url) in the dashboard “Kitchen”. Use one colon',
        ],
        [{ dashboards: [{ ...KITCHEN, createdAt: '1/2/26' }] }, 'It must be a date and time'],
        [
            { settings: { idleSec: 5 } },
            '“Dim after” (idleSec) in the file’s settings. It must be at least 15.',
        ],
        [{ settings: { idleSec: 20.5 } }, 'It must be a whole number.'],
        [{ settings: { dimLevel: 80 } }, 'It must be at most 0.95.'],
        [{ settings: { keepAwake: 'yes' } }, 'It must be true or false'],
        [{ settings: { proximitySensitivity: 'max' } }, 'It must be one of: low, medium, high.'],
        [{ settings: { nightEnd: '22:00' } }, 'Choose different start and end times.'],
        [
            { cycle: { entries: [{ dashboardId: 'kitchen', durationSec: 1 }] } },
            '“Duration” (durationSec) in step 1 of the cycle.',
        ],
    ])('names the invalid field in case %#', (fields, expectedText) => {
        expect(parseFields(fields)).toEqual({ error: expect.stringContaining(expectedText) });
    });
});

test('FIELD_LABELS covers every key of the schema', () => {
    const schemas = [configSchema, dashboardSchema, cycleSchema, cycleEntrySchema, settingsSchema];
    const keys = schemas.flatMap((schema) => Object.keys(schema.shape));
    expect(keys.filter((key) => !FIELD_LABELS[key])).toEqual([]);
});
