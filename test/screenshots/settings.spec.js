import { buildCycle, KITCHEN, LONGEST_DASHBOARD } from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';

function buildProOptions(settings = {}, camera = { permission: 'granted' }) {
    const config = { dashboards: [KITCHEN], settings };
    return { route: '/settings', isPro: true, config, fakes: { camera } };
}

test('free tier', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/settings', config: { dashboards: [KITCHEN] } });
    await expect(page.getByText('See what Pro adds')).toBeVisible();
    await captureScreen('settings-free');
    await captureScreen('settings-free-locked', { scrollTarget: page.getByText('Set brightness') });
    await captureScreen('settings-free-subscription', {
        scrollTarget: page.getByText('Restore purchases'),
    });
});

test('subscriber', async ({ page, openApp, captureScreen }) => {
    await openApp(
        buildProOptions({ managedBrightness: true, nightEnabled: true, overlayColor: '#331A00' }),
    );
    const startButton = page.getByRole('button', { name: 'Night starts' });
    await expect(startButton).toBeVisible();
    await captureScreen('settings-pro');
    await captureScreen('settings-night', { scrollTarget: startButton });
});

test('slider during a drag', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions());
    const slider = page.getByRole('slider', { name: 'Dim level' });
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 3, y + height / 2, { steps: 5 });
    await expect(page.getByRole('img', { name: 'dimmed by 30%' })).toBeVisible();
    await captureScreen('settings-dragging');
});

test('equal night times', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions({ nightEnabled: true }));
    await page.getByRole('button', { name: 'Night starts' }).click();
    await page.getByLabel('Time', { exact: true }).fill('06:00');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen('settings-night-error', { scrollTarget: page.getByRole('alert') });
});

test('idle override and suspended dimming', async ({ page, openApp, captureScreen }) => {
    const dashboards = [{ ...LONGEST_DASHBOARD, idleSecondsOverride: 150 }, KITCHEN];
    const cycle = buildCycle(dashboards, [], { dimMode: 'disabledWhileCycling' });
    await openApp({
        ...buildProOptions(),
        config: { dashboards, cycle, settings: { idleSec: 3599 } },
    });
    await expect(page.getByRole('button', { name: 'Edit cycle' })).toBeVisible();
    await captureScreen('settings-dimming-suspended');

    await page.getByRole('radio', { name: 'Other' }).click();
    await captureScreen('settings-idle-override', { scrollTarget: page.getByLabel('Duration') });
});

test('custom tint', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions());
    await expect(page.getByText('You’re subscribed')).toBeVisible();
    await page.getByRole('radio', { name: 'Custom colour' }).click();
    await page.getByRole('radio', { name: 'Deep teal' }).click();
    await captureScreen('settings-tint-custom');

    await page.getByLabel('Colour', { exact: true }).fill('sunset');
    await page.getByRole('button', { name: 'Use this colour' }).click();
    await captureScreen('settings-tint-error', { scrollTarget: page.getByRole('alert') });
});

test('presence indicator', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions({ proximityEnabled: true }));
    const scrollTarget = page.getByRole('radio', { name: 'Medium' });
    await expect(page.getByText('Nobody is in view')).toBeVisible();
    await captureScreen('settings-presence-absent', { scrollTarget });

    await page.evaluate(() => window.duskpanel.camera.setIsFacePresent(true));
    await expect(page.getByText('Someone is in view')).toBeVisible();
    await captureScreen('settings-presence-present', { scrollTarget });

    // A repeating error also stops each restarted session.
    await page.evaluate(() => setInterval(window.duskpanel.camera.emitError, 10, 'Camera in use'));
    await expect(page.getByText('The camera stopped')).toBeVisible();
    await captureScreen('settings-presence-error', { scrollTarget });
});

test('revoked camera permission', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions({ proximityEnabled: true }, { permission: 'denied' }));
    const scrollTarget = page.getByRole('button', { name: 'Open system settings' });
    await expect(scrollTarget).toBeVisible();
    await captureScreen('settings-camera-denied', { scrollTarget });
});

test('no front camera', async ({ page, openApp, captureScreen }) => {
    await openApp(buildProOptions({}, { hasFrontCamera: false }));
    const scrollTarget = page.getByRole('switch', { name: 'Wake on approach' });
    await expect(scrollTarget).toBeDisabled();
    await captureScreen('settings-no-camera', { scrollTarget });
});
