import samplePanels from '../../dev/hub/samplePanels.json';
import testLogins from '../../dev/testLogins.json';

export const HUB_URL = 'http://hub.local:8700';
export const OWNER_LOGIN = testLogins.hub;
export const VALID_CODE = 'K7QM-2XWD';
export const API_TOKEN = 'test-api-token';
export const SAMPLE_TIME = '2026-01-03T17:50:00.000Z';

export const buildUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const SESSION = { token: 'test-session-token', email: OWNER_LOGIN.email };
export const PAIRED_PANEL_ID = buildUuid(99);
export const PAIRING = {
    token: 'test-panel-token',
    name: 'Bedroom',
    isBackupEnabled: false,
};

function buildPanel(fields) {
    return {
        isOnline: true,
        lastSeenAt: SAMPLE_TIME,
        pairedAt: SAMPLE_TIME,
        status: null,
        alertsEnabled: true,
        openAlerts: [],
        ...fields,
    };
}

export const [KITCHEN_PANEL, HALLWAY_PANEL, OFFICE_PANEL, GARAGE_PANEL] = samplePanels.map(
    ({ name, isOnline, status }, index) =>
        buildPanel({ id: buildUuid(index), name, isOnline, status }),
);

export function buildBackup(id, panel, config) {
    const fileText = JSON.stringify({ format: 'duskpanel-config', schemaVersion: 1, ...config });
    return {
        id,
        panelId: panel.id,
        panelName: panel.name,
        isPanelPaired: true,
        sizeBytes: fileText.length,
        createdAt: SAMPLE_TIME,
        fileText,
    };
}

export function buildActivityEvent(id, panel, kind) {
    return { id, kind, panelId: panel.id, panelName: panel.name, createdAt: SAMPLE_TIME };
}
