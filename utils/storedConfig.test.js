import * as fc from 'fast-check';

import VERSION_1_VALUE from '../test/fixtures/storedConfigVersion1.json';
import { ENERGY, GREENHOUSE } from '../test/helpers/configFixtures';
import { createDefaultConfig } from './configSchema';
import { parseStoredConfig, serializeStoredConfig } from './storedConfig';

const parseValue = (value) => parseStoredConfig(JSON.stringify({ schemaVersion: 1, ...value }));

test('a value stored by schema version 1 opens whole', () => {
    const { config } = parseValue(VERSION_1_VALUE);

    expect(JSON.parse(serializeStoredConfig(config))).toEqual(VERSION_1_VALUE);
});

test('an invalid setting takes its default while the others are kept', () => {
    const { config } = parseValue({ settings: { idleSec: 2, dimLevel: 0.5 } });

    expect(config.settings).toMatchObject({ idleSec: 120, dimLevel: 0.5 });
});

test('an invalid dashboard field takes its default while the others are kept', () => {
    const { config } = parseValue({ dashboards: [{ ...ENERGY, templateId: 'dash9' }] });

    expect(config.dashboards).toMatchObject([{ ...ENERGY, templateId: 'custom' }]);
});

test('an invalid cycle duration takes its default while the other entries are kept', () => {
    const entries = [
        { dashboardId: ENERGY.id, order: 0, durationSec: 'long' },
        { dashboardId: GREENHOUSE.id, order: 1, durationSec: 45 },
    ];

    const { config } = parseValue({ dashboards: [ENERGY, GREENHOUSE], cycle: { entries } });

    expect(config.cycle.entries.map((entry) => entry.durationSec)).toEqual([30, 45]);
});

test('an empty night window takes the default times', () => {
    const { config } = parseValue({ settings: { nightStart: '06:00', nightEnd: '06:00' } });

    expect(config.settings).toMatchObject({ nightStart: '22:00', nightEnd: '06:00' });
});

test('any value in any setting leaves the dashboards readable', () => {
    const settingNames = fc.constantFrom(...Object.keys(createDefaultConfig().settings));
    fc.assert(
        fc.property(settingNames, fc.jsonValue(), (name, value) => {
            const { config } = parseValue({
                dashboards: [ENERGY],
                cycle: value,
                settings: { [name]: value },
            });
            expect(config.dashboards).toMatchObject([ENERGY]);
        }),
        { seed: 2 },
    );
});

test.each(['{"schemaVersion":1,', '[]', '{}', ''])('%j is unreadable', (storedText) => {
    expect(parseStoredConfig(storedText)).toEqual({ status: 'unreadable' });
});

test('a dashboard without a valid address is not silently dropped', () => {
    expect(parseValue({ dashboards: [{ ...ENERGY, url: 7 }] })).toEqual({ status: 'unreadable' });
});

test('a later schemaVersion is reported as such', () => {
    expect(parseValue({ schemaVersion: 2 })).toEqual({ status: 'newerVersion' });
});
