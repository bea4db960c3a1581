import { screen } from '@testing-library/react-native';

import { ENERGY, KITCHEN } from '../../../test/helpers/configFixtures';
import { buildDebugLogItems } from '../../../test/helpers/debugLogFixtures';
import { openSettingsByGesture } from '../../../test/helpers/kioskDriver';
import { createTestServices, pressButton, renderApp } from '../../../test/helpers/renderApp';
import { getDashboardRow } from '../../../test/helpers/settingsDriver';

jest.mock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    return { ...actual, __esModule: true, default: { expoConfig: { version: '1.2.3' } } };
});

const SCRIPT_ERROR = {
    message: 'menu is null',
    repeatCount: 3,
    loggedAt: new Date(2026, 0, 3, 18, 31).getTime(),
};

async function openDiagnostics({
    dashboards = [KITCHEN, ENERGY],
    entries = [],
    isPro,
    response,
} = {}) {
    const services = createTestServices({ isPro });
    for (const item of Object.entries(buildDebugLogItems(entries))) {
        services.storage.items.set(...item);
    }
    const app = await renderApp({ config: { dashboards }, services, respond: () => response });
    await openSettingsByGesture();
    await pressButton('Diagnostics');
    return app;
}

test('shows the app version', async () => {
    await openDiagnostics();
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test.each([
    ['a loaded page', {}, KITCHEN, /Loaded/],
    ['a pending load', { response: { failure: 'unresponsive' } }, KITCHEN, /Loading/],
    ['a failed page', { response: { statusCode: 502 } }, KITCHEN, /Failed.*502/],
    ['a locked dashboard', {}, ENERGY, /Locked/],
    ['an unmounted page', { isPro: true }, ENERGY, /Not open/],
])('shows the state of %s', async (description, options, dashboard, expectedText) => {
    await openDiagnostics(options);
    expect(getDashboardRow(dashboard)).toHaveTextContent(expectedText);
});

test('lists an event with its source, time and repeat count', async () => {
    await openDiagnostics({ entries: [SCRIPT_ERROR] });
    expect(screen.getByText('menu is null')).toBeOnTheScreen();
    expect(screen.getByText('Kitchen · 3 Jan 18:31 · 3 times')).toBeOnTheScreen();
});

test('expands a full log on request', async () => {
    const entries = Array.from({ length: 200 }, (_, index) => ({ message: `Event ${index}` }));
    await openDiagnostics({ entries });
    expect(screen.getAllByText(/^Event \d/)).toHaveLength(20);
    await pressButton('Show all 200 events');
    expect(screen.getAllByText(/^Event \d/)).toHaveLength(200);
});

test('clearing empties the stored log', async () => {
    const app = await openDiagnostics({ entries: [SCRIPT_ERROR] });
    await pressButton('Clear events');
    await pressButton('Clear');
    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
    expect(app.storage.items.get('duskpanel.debugLog')).toBe('[]');
});

test('the shared report has the version, page states and events', async () => {
    const app = await openDiagnostics({ entries: [SCRIPT_ERROR] });
    await pressButton('Share report');
    const [{ text }] = app.files.sharedFiles;
    expect(text).toMatch('Duskpanel 1.2.3');
    expect(text).toMatch('Kitchen (homeassistant.local:8123/): Loaded');
    expect(text).toMatch('2026-01-03T18:31:00+01:00 ERROR Kitchen: menu is null (3 times)');
});

test('the shared report omits query strings and fragments', async () => {
    const app = await openDiagnostics({
        dashboards: [{ ...ENERGY, url: `${ENERGY.url}?token=secret#secret` }],
    });
    await pressButton('Share report');
    expect(app.files.sharedFiles[0].text).not.toMatch('secret');
});

test('reports a share failure', async () => {
    const app = await openDiagnostics();
    jest.spyOn(app.files, 'shareTextFile').mockRejectedValue(new Error('Storage full'));
    await pressButton('Share report');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the file/);
});
