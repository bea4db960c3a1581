import { buildCycle, ENERGY, HOMELAB, KITCHEN, NEWS } from '../../../test/helpers/configFixtures';
import { configSchema } from '../../../utils/configSchema';
import { normalizeConfig } from '../../../utils/configUpdates';
import { listDashboardChanges, listSettingChanges } from './configDiff';

const buildConfig = (fields) =>
    normalizeConfig(configSchema.parse({ dashboards: [KITCHEN, ENERGY], ...fields }));
const listChangesTo = (fields) =>
    listSettingChanges(buildConfig(), buildConfig(fields), (timeText) => timeText);

test('classifies the dashboards of both configurations', () => {
    const changes = listDashboardChanges(
        buildConfig({ dashboards: [KITCHEN, ENERGY, HOMELAB] }),
        buildConfig({ dashboards: [KITCHEN, { ...ENERGY, name: 'Power', url: NEWS.url }, NEWS] }),
    );
    expect(changes).toMatchObject([
        { dashboard: KITCHEN, kind: 'unchanged' },
        { dashboard: { name: 'Power' }, kind: 'changed', changedLabels: ['Name', 'Address'] },
        { dashboard: NEWS, kind: 'added' },
        { dashboard: HOMELAB, kind: 'removed' },
    ]);
});

test('lists no setting for equal configurations', () => {
    expect(listChangesTo({})).toEqual([]);
});

test('describes cycle entries by dashboard name and duration', () => {
    expect(
        listChangesTo({ cycle: buildCycle([ENERGY, KITCHEN], [20, 90], { enabled: false }) }),
    ).toMatchObject([{ currentText: 'None', nextText: 'Energy (20 s), Kitchen (1 min 30 s)' }]);
});

test('detects a change in every field of the settings and the cycle', () => {
    const fields = {
        cycle: buildCycle([KITCHEN], [], { dimMode: 'disabledWhileCycling', preload: false }),
        settings: {
            activeDashboardId: ENERGY.id,
            idleSec: 30,
            dimLevel: 0.5,
            fadeMs: 200,
            keepAwake: false,
            managedBrightness: true,
            brightness: 0.2,
            overlayColor: '#331400',
            nightEnabled: true,
            nightStart: '21:00',
            nightEnd: '07:00',
            nightDimLevel: 0.5,
            proximityEnabled: true,
            proximityAwaySec: 10,
            proximitySensitivity: 'high',
        },
    };
    const { cycle, settings } = buildConfig();
    const changedFields = listChangesTo(fields).map(({ field }) => field);
    expect(changedFields.sort()).toEqual(Object.keys({ ...cycle, ...settings }).sort());
});
