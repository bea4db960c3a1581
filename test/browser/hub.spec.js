import { enterText, getButton, getText, pressButton } from '../playwright/controls';
import {
    expect,
    OWNER_LOGIN,
    pairPanel,
    signIn,
    submitHubAddress,
    submitSignInForm,
    test,
} from '../playwright/hubFixtures';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const CODE_PATTERN = /\b[A-Z2-9]{4}-[A-Z2-9]{4}\b/;

function buildConfig(sampleServer) {
    return {
        dashboards: [
            { id: 'home', name: 'Home', url: `${sampleServer.url}/home` },
            { id: 'greenhouse', name: 'Plants', url: `${sampleServer.url}/greenhouse` },
        ],
        settings: { idleSec: 15, dimLevel: 0.7 },
    };
}

test('an owner pairs, controls, backs up, replaces and unpairs a panel', async ({
    hub,
    openDevice,
    sampleServer,
}) => {
    const phone = await openDevice({ route: '/hub', viewport: PHONE_VIEWPORT });
    const panel = await openDevice({
        route: '/hub',
        isPro: true,
        config: buildConfig(sampleServer),
    });
    const overlay = panel.getByTestId('dim-overlay');
    const panelCard = getButton(phone, 'Bedroom');

    await test.step('pair by code', async () => {
        await signIn(phone, hub.url);
        await pressButton(phone, 'Pair a panel');
        const code = await getText(phone, CODE_PATTERN).textContent();
        await pairPanel(panel, { hubUrl: hub.url, code, name: 'Bedroom' });
        await expect(getText(phone, 'Bedroom is paired')).toBeVisible();
        await pressButton(phone, 'Done');
    });

    await test.step('back up', async () => {
        await expect(getText(panel, /Last backup/)).toBeVisible();
        await expect(getText(phone, 'Bedroom backed up its setup')).toBeVisible();
    });

    await test.step('observe the idle dimming', async () => {
        await pressButton(panel, 'Show panel');
        await expect(panelCard).toContainText('Awake');
        await expect(overlay).toHaveCSS('opacity', '0.7', { timeout: 40_000 });
        await expect(panelCard).toContainText('Dimmed');
    });

    await test.step('wake remotely', async () => {
        await pressButton(phone, 'Wake Bedroom');
        await expect(overlay).toHaveCSS('opacity', '0');
        await expect(panelCard).toContainText('Awake');
    });

    await test.step('switch the dashboard', async () => {
        await panelCard.click();
        await phone.getByRole('radio', { name: 'Plants' }).click();
        await expect.poll(() => sampleServer.requestedPaths.at(-1)).toBe('/greenhouse');
        await pressButton(phone, 'Back');
        await expect(panelCard).toContainText('Plants');
    });

    await panel.close();
    await expect(panelCard).toContainText('Offline');
    const replacement = await openDevice();

    await test.step('restore on a fresh device', async () => {
        await pressButton(replacement, 'Use a hub');
        await submitHubAddress(replacement, hub.url);
        await pressButton(replacement, 'Replace a panel');
        await submitSignInForm(replacement);
        await pressButton(replacement, 'Bedroom');
        await pressButton(replacement, 'Apply this setup');
        await expect.poll(() => sampleServer.requestedPaths.at(-1)).toBe('/home');
        await expect(getText(phone, /4 of 5 online/)).toBeVisible();
        await pressButton(phone, 'Dim Bedroom');
        await expect(replacement.getByTestId('dim-overlay')).toHaveCSS('opacity', '0.7');
    });

    await test.step('unpair', async () => {
        await panelCard.click();
        await pressButton(phone, 'Unpair panel');
        await pressButton(phone, 'Unpair');
        await expect(getText(phone, /3 of 4 online/)).toBeVisible();
        await replacement.goto(new URL('/hub', replacement.url()).href);
        await expect(getText(replacement, 'This panel is no longer paired')).toBeVisible();
    });
});

test('a panel reconnects by itself after an outage', async ({ page, openApp, hub, callHub }) => {
    const { code } = await callHub('POST', '/pairing-codes');
    await openApp({ route: '/hub' });
    await pairPanel(page, { hubUrl: hub.url, code, name: 'Bedroom' });

    hub.setAvailability('down');
    await expect(getText(page, /^Reconnecting$/)).toBeVisible();
    hub.setAvailability('up');

    await expect(getText(page, /^Connected$/)).toBeVisible();
});

test('a mailed code resets the password', async ({ page, openApp, hub }) => {
    const findCode = () => CODE_PATTERN.exec(hub.outputLines.join('\n'))?.[0];
    await openApp({ route: '/hub' });
    await submitHubAddress(page, hub.url);
    await pressButton(page, 'Sign in to manage panels');
    await pressButton(page, 'Forgot your password?');
    hub.outputLines.length = 0;

    await enterText(page, 'Account email', OWNER_LOGIN.email);
    await pressButton(page, 'Send code');
    await expect.poll(findCode).toBeDefined();
    await enterText(page, 'Reset code', findCode());
    await enterText(page, 'New password', 'a new password');
    await pressButton(page, 'Set password');

    await expect(getText(page, /3 of 4 online/)).toBeVisible();
});

test('an API token from the app reads the panel list', async ({ page, openApp, hub, request }) => {
    await openApp({ route: '/hub' });
    await signIn(page, hub.url);
    await pressButton(page, 'Account');
    await pressButton(page, 'New API token');
    await enterText(page, 'Token name', 'Doorbell');
    await pressButton(page, 'Create token');

    const headers = { Authorization: `Bearer ${await getText(page, /^dusk_/).textContent()}` };

    await expect(await request.get(`${hub.url}/api/v1/panels`, { headers })).toBeOK();
});
