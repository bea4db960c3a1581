import { io } from 'socket.io-client';

import { LONGEST_DASHBOARD } from '../helpers/configFixtures';
import { KITCHEN_PANEL } from '../helpers/hubFixtures';
import { enterText, getText, pressButton } from '../playwright/controls';
import { OWNER_LOGIN, signIn, test } from '../playwright/hubFixtures';

const SCROLLED = { shouldScroll: true };

test.beforeEach(async ({ page, openApp, hub }) => {
    await openApp({ route: '/hub' });
    await signIn(page, hub.url);
});

test('panels and backups', async ({ page, captureState }) => {
    await captureState('panels', /went offline/);
    await captureState('panels-end', 'Replace a panel', SCROLLED);

    await pressButton(page, 'Pair this panel');
    await captureState('pair-signed-in', 'Name this panel');
    await pressButton(page, 'Back');

    await pressButton(page, 'Kitchen wall');
    await captureState('panel', 'Kitchen wall was paired');
    await captureState('panel-end', 'Unpair panel', SCROLLED);
    await pressButton(page, 'Rename');
    await captureState('panel-rename', 'Rename panel');
    await pressButton(page, 'Close');
    await pressButton(page, 'Unpair panel');
    await captureState('panel-unpair', 'Unpair Kitchen wall?');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, 'Garage');
    await captureState('panel-offline', 'Garage was paired');
    await pressButton(page, 'Back');

    await pressButton(page, 'Replace a panel');
    await captureState('backups', /Now offline/);
    await pressButton(page, 'Garage');
    await captureState('restore', 'Take over from Garage');
    await pressButton(page, 'Delete this backup');
    await captureState('backup-delete', 'Delete this backup?');
});

test('pairing a panel with long names', async ({ page, hub, callHub, captureState }) => {
    await pressButton(page, 'Pair a panel');
    await captureState('pairing-code', /Expires in/);

    const code = await page.getByLabel(/^Pairing code/).textContent();
    await page.clock.setFixedTime(Date.now() + 601_000);
    await captureState('pairing-code-expired', 'This code has expired');

    const { id, name, templateId, url } = LONGEST_DASHBOARD;
    const { token, panel } = await callHub('POST', '/panel', { code, name });
    await captureState('pairing-done', /is paired/);

    const socket = io(`${hub.directUrl}/panel`, {
        transports: ['websocket'],
        auth: { token },
        reconnection: false,
    });
    await socket.emitWithAck('status', {
        ...KITCHEN_PANEL.status,
        displayState: null,
        visibleDashboardId: id,
        pageError: { code: 'certificate', host: new URL(url).host },
        dashboards: [
            { id, name, templateId, isLocked: false },
            { id: 'news', name: 'News', templateId: 'dash4', isLocked: true },
        ],
    });
    await pressButton(page, 'Done');
    await captureState('panels-longest', 'Page failing', SCROLLED);
    await pressButton(page, name);
    await captureState('panel-longest', 'No backups yet');

    await callHub('DELETE', `/panels/${panel.id}`);
    await captureState('panel-missing', 'This panel isn’t on the hub');
});

test('account', async ({ page, callHub, captureState }) => {
    await pressButton(page, 'Account');
    await captureState('account', 'No tokens yet');

    await pressButton(page, 'New API token');
    await enterText(page, 'Token name', 'Doorbell automation');
    await captureState('token-name', /Name it after/);
    await pressButton(page, 'Create token');
    await captureState('token-created', 'Copy your token');
    await pressButton(page, 'Done');
    await captureState('account-tokens', 'Never used', SCROLLED);
    await pressButton(page, 'Revoke Doorbell automation');
    await captureState('token-revoke', /stops working/);
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Change password');
    await captureState('change-password', 'Save password');
    await pressButton(page, 'Close');
    await pressButton(page, 'Delete account');
    await captureState('delete-account', 'Delete your account?');
    await pressButton(page, 'Cancel');

    await callHub('PUT', '/account/password', {
        currentPassword: OWNER_LOGIN.password,
        newPassword: 'a new password',
    });
    await captureState('session-ended', /^Your session has ended$/);
    await pressButton(page, 'Back');
    await captureState('session-ended-tab', /^Sign in again$/);
});

test('empty, loading and unreachable', async ({ page, hub, callHub, captureState }) => {
    await getText(page, /went offline/).waitFor();
    hub.setAvailability('down');
    await captureState('panels-stale', /out of date/);
    await pressButton(page, 'Office');
    await captureState('panel-unreachable', 'Couldn’t load backups');
    await pressButton(page, 'Back');
    await pressButton(page, 'Pair a panel');
    await captureState('pairing-code-unreachable', 'Couldn’t get a code');
    await pressButton(page, 'Back');
    await page.waitForURL('**/hub');

    await page.reload();
    await captureState('panels-unreachable', 'Couldn’t load your panels');
    hub.setAvailability('unresponsive');
    await pressButton(page, 'Try again');
    await captureState('panels-loading', 'Loading your panels…');

    for (const { id } of await callHub('GET', '/panels')) await callHub('DELETE', `/panels/${id}`);
    const { items: backups } = await callHub('GET', '/backups');
    for (const { id } of backups) await callHub('DELETE', `/backups/${id}`);
    hub.setAvailability('up');
    await page.reload();
    await captureState('panels-empty', /was unpaired/);
    await pressButton(page, 'Replace a panel');
    await captureState('backups-empty', 'No backups yet');
});
