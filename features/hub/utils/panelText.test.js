import { KITCHEN_PANEL } from '../../../test/helpers/hubFixtures';
import { describeVisibleDashboard, getPanelBadge, summarizePanel } from './panelText';

const buildPanelWithStatus = (fields) => ({
    ...KITCHEN_PANEL,
    status: { ...KITCHEN_PANEL.status, ...fields },
});

test.each([
    [{ displayState: 'waking' }, 'Awake'],
    [{ displayState: 'dimming' }, 'Dimmed'],
    [{ displayState: null, isKioskShowing: null }, 'Online'],
    [{ isKioskShowing: false }, 'In setup'],
    [{ pageError: { code: 'timeout', host: 'nas' } }, 'Page failing'],
])('getPanelBadge labels status %j as %s', (fields, expectedLabel) => {
    expect(getPanelBadge(buildPanelWithStatus(fields)).label).toBe(expectedLabel);
});

test('describeVisibleDashboard reports a withheld dashboard as cycling', () => {
    const panel = buildPanelWithStatus({ visibleDashboardId: null });
    expect(describeVisibleDashboard(panel).name).toBe('Cycling');
});

test('describeVisibleDashboard accepts a panel that has not reported yet', () => {
    expect(describeVisibleDashboard({ status: null }).name).toBe('No dashboard yet');
});

test.each([
    [0, 'Battery 0%'],
    [null, 'No battery reading'],
])('summarizePanel describes batteryPercent %j as %s', (batteryPercent, expectedText) => {
    const panel = buildPanelWithStatus({ batteryPercent, isCharging: false });
    expect(summarizePanel(panel)).toBe(expectedText);
});
