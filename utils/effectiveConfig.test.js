import STORED_CONFIG from '../test/fixtures/storedConfigVersion1.json';
import { getEffectiveConfig } from './effectiveConfig';

const { dashboards, cycle, settings } = STORED_CONFIG;

test('a subscriber runs the saved configuration', () => {
    expect(getEffectiveConfig(STORED_CONFIG, true)).toEqual({ dashboards, cycle, settings });
});

test('a cycle with one entry does not run', () => {
    const config = { ...STORED_CONFIG, cycle: { ...cycle, entries: cycle.entries.slice(1) } };

    expect(getEffectiveConfig(config, true).cycle.enabled).toBe(false);
});

test('the free tier runs only the active dashboard, without its script', () => {
    expect(getEffectiveConfig(STORED_CONFIG, false).dashboards).toMatchObject([
        { id: 'energy', injectScript: null },
    ]);
});

test('the free tier switches off cycling, night mode, tint and proximity', () => {
    expect(getEffectiveConfig(STORED_CONFIG, false)).toMatchObject({
        cycle: { enabled: false },
        settings: { nightEnabled: false, overlayColor: '#000000', proximityEnabled: false },
    });
});
