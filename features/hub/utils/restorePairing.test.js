import { buildBackup, GARAGE_PANEL, KITCHEN_PANEL } from '../../../test/helpers/hubFixtures';
import { planRestorePairing } from './restorePairing';

test('replaces an offline panel under its current name', () => {
    const plan = planRestorePairing(buildBackup(1, GARAGE_PANEL), [
        { ...GARAGE_PANEL, name: 'Shed' },
    ]);
    expect(plan).toEqual({ name: 'Shed', replacedPanelId: GARAGE_PANEL.id });
});

test('leaves an online panel paired and numbers the new name', () => {
    const plan = planRestorePairing(buildBackup(1, KITCHEN_PANEL), [KITCHEN_PANEL]);
    expect(plan).toEqual({ name: 'Kitchen wall 2', replacedPanelId: null });
});

test('reuses the name of an unpaired panel', () => {
    const plan = planRestorePairing(buildBackup(1, GARAGE_PANEL), [KITCHEN_PANEL]);
    expect(plan).toEqual({ name: 'Garage', replacedPanelId: null });
});

test('truncates a numbered name to 40 code points', () => {
    const panel = { ...KITCHEN_PANEL, name: '🏠'.repeat(40) };
    expect(planRestorePairing(buildBackup(1, panel), [panel]).name).toBe(`${'🏠'.repeat(38)} 2`);
});
