import { KITCHEN } from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';

const UPGRADE = { route: '/upgrade', config: { dashboards: [KITCHEN] } };
const PURCHASE_FAILURE_TEXTS = {
    pending: 'waiting for approval',
    cancelled: 'You haven’t been charged',
    offline: 'Check your internet connection',
    refused: 'That didn’t go through',
};

const getSubscribeButton = (page) => page.getByRole('button', { name: 'Subscribe for' });

async function subscribeWithFailure(page, failureCode) {
    await expect(getSubscribeButton(page)).toBeVisible();
    await page.evaluate((code) => window.duskpanel.billing.setFailure(code), failureCode);
    await getSubscribeButton(page).click();
}

test('offer', async ({ page, openApp, captureScreen }) => {
    await openApp(UPGRADE);
    await expect(getSubscribeButton(page)).toBeVisible();
    await captureScreen('upgrade-offer');
});

test('privacy statement', async ({ page, openApp, captureScreen }) => {
    await openApp(UPGRADE);
    await page.getByRole('button', { name: 'Privacy' }).click();
    await expect(page.getByText('We collect nothing')).toBeVisible();
    await captureScreen('upgrade-privacy');
});

test('loading', async ({ page, openApp, captureScreen }) => {
    await openApp({ ...UPGRADE, fakes: { billing: { initialFailure: 'unresponsive' } } });
    await expect(page.getByText('Getting the price')).toBeVisible();
    await captureScreen('upgrade-loading');
});

test('store unavailable', async ({ page, openApp, captureScreen }) => {
    await openApp({ ...UPGRADE, fakes: { billing: { initialFailure: 'offline' } } });
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen('upgrade-unavailable');
});

test('purchase in progress', async ({ page, openApp, captureScreen }) => {
    await openApp(UPGRADE);
    await subscribeWithFailure(page, 'unresponsive');
    await expect(getSubscribeButton(page)).toBeDisabled();
    await captureScreen('upgrade-purchasing');
});

for (const [failureCode, expectedText] of Object.entries(PURCHASE_FAILURE_TEXTS)) {
    test(`${failureCode} purchase`, async ({ page, openApp, captureScreen }) => {
        await openApp(UPGRADE);
        await subscribeWithFailure(page, failureCode);
        await expect(page.getByText(expectedText)).toBeVisible();
        await captureScreen(`upgrade-${failureCode}`);
    });
}

test('subscribed', async ({ page, openApp, captureScreen }) => {
    await openApp({ ...UPGRADE, isPro: true });
    await expect(page.getByText('You’re subscribed')).toBeVisible();
    await captureScreen('upgrade-subscribed');
});
