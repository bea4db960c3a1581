import { expect, test } from '@playwright/test';

import { signIn } from '../playwright/hubFixtures';

// These are the addresses that the README gives.
const APP_URL = 'http://localhost:8081';
const SAMPLE_DASHBOARD_ADDRESS = '127.0.0.1:8600';
const HUB_ADDRESS = '127.0.0.1:8700';

test('a sample dashboard opens from Onboarding', async ({ page }) => {
    test.slow();
    await page.goto(APP_URL);

    await page.getByRole('button', { name: 'Custom URL' }).click();
    await page.getByLabel('Address').fill(SAMPLE_DASHBOARD_ADDRESS);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.frameLocator('iframe').getByText('Good evening')).toBeVisible();
});

test('the fake Home Assistant shows its login page', async ({ page }) => {
    await page.goto(`${APP_URL}/home-server`);

    await page.getByRole('radio').click();
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.frameLocator('iframe').getByLabel('Password')).toBeVisible();
});

test('the hub lists its sample panels for the development login', async ({ page, request }) => {
    await expect(() => request.get(`http://${HUB_ADDRESS}/api/v1/health`)).toPass();
    await page.goto(`${APP_URL}/hub`);

    await signIn(page, HUB_ADDRESS);

    await expect(page.getByText(/3 of 4 online/)).toBeVisible();
});
