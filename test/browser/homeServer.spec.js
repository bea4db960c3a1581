import { buildHomeService, TOKEN_PATTERN } from '../helpers/homeServerFixtures';
import { pressButton } from '../playwright/controls';
import { expect, getLoginFrame, submitLogin, test } from '../playwright/homeServerFixtures';

async function expectSignedInDashboard(page) {
    const dashboardFrame = page.locator('iframe').first().contentFrame();
    await expect(dashboardFrame.getByRole('heading', { name: 'Energy' })).toBeVisible();
    await expect(dashboardFrame.getByRole('status')).toBeHidden();
    await expect(dashboardFrame.getByLabel('Sidebar')).toBeHidden();
}

async function addSolarDashboard(page) {
    await submitLogin(page);
    await page.getByRole('radio', { name: 'Solar power' }).click();
    await pressButton(page, 'Add dashboard');
    await expectSignedInDashboard(page);
}

test.beforeEach(async ({ page, openApp, homeServer }) => {
    await openApp({
        fakes: { discovery: { services: [buildHomeService('Home', homeServer.url)] } },
    });
    await pressButton(page, 'Home Assistant');
    await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
    await pressButton(page, 'Sign in');
});

test('a first sign-in leads to a dashboard that is still signed in after a relaunch', async ({
    page,
}) => {
    await addSolarDashboard(page);
    await page.reload();
    await expectSignedInDashboard(page);
});

test('no password or token reaches unencrypted storage or a URL', async ({ page, homeServer }) => {
    await submitLogin(page, 'mistyped-password');
    await expect(getLoginFrame(page).getByRole('alert')).toHaveText('Invalid username or password');
    await addSolarDashboard(page);

    const storedText = await page.evaluate(() => JSON.stringify(localStorage));
    const exposedText = [
        storedText,
        page.url(),
        ...homeServer.requests.map(({ url }) => url),
    ].join();
    expect(exposedText).not.toMatch(TOKEN_PATTERN);
    expect(exposedText).not.toContain('mistyped-password');
});

test('a revoked sign-in is repaired from the Kiosk', async ({ page, homeServer }) => {
    await addSolarDashboard(page);
    homeServer.revokeAllTokens();
    await pressButton(page, 'Sign in again');
    await pressButton(page, 'Sign in');
    await submitLogin(page);
    await expectSignedInDashboard(page);
});
