import { expect, test as baseTest } from '../playwright/fixtures';
import {
    buildDashboards,
    dragMouse,
    shortenTimeout,
    waitForOverlayOpacity,
    waitForPages,
} from '../playwright/kioskPage';

const test = baseTest.extend({
    /** The sample page in a Kiosk that dims after 3 s. */
    dashboard: async ({ page, openApp, sampleServer }, provide) => {
        await shortenTimeout(page, 15_000, 3000);
        await openApp({
            config: { dashboards: buildDashboards([sampleServer.url]), settings: { idleSec: 15 } },
        });
        await waitForPages(page);
        const frame = page.frameLocator('iframe');
        const button = frame.getByRole('button', { name: 'Kitchen lights' });
        const { x, y } = await button.boundingBox();
        await provide({ body: frame.locator('body'), button, buttonPoint: [x + 40, y + 40] });
    },
});

async function dimAndWake(page, point) {
    await waitForOverlayOpacity(page, 0.8);
    await page.mouse.click(...point);
    await waitForOverlayOpacity(page, 0);
}

test('check 2: dimming and waking keep the scroll position', async ({ page, dashboard }) => {
    await dashboard.body.evaluate(() => window.scrollTo(0, 200));

    await dimAndWake(page, [600, 400]);

    expect(await dashboard.body.evaluate(() => window.scrollY)).toBe(200);
});

test('check 3: the waking tap does not press the button below it', async ({ page, dashboard }) => {
    await dimAndWake(page, dashboard.buttonPoint);

    await expect(dashboard.button).toHaveAttribute('aria-pressed', 'false');
});

test('the tap after the waking one reaches the page', async ({ page, dashboard }) => {
    await dimAndWake(page, dashboard.buttonPoint);

    await page.mouse.click(...dashboard.buttonPoint);

    await expect(dashboard.button).toHaveAttribute('aria-pressed', 'true');
});

test('a swipe that outlasts the wake fade sends the page no press or release', async ({
    page,
    dashboard,
}) => {
    await dashboard.body.evaluate(() => {
        window.eventTypes = [];
        for (const type of ['pointerdown', 'pointerup', 'click']) {
            window.addEventListener(type, () => window.eventTypes.push(type));
        }
    });
    await waitForOverlayOpacity(page, 0.8);

    await dragMouse(page, [300, 500], dashboard.buttonPoint);
    await waitForOverlayOpacity(page, 0);
    await page.mouse.up();

    expect(await dashboard.body.evaluate(() => window.eventTypes)).toEqual([]);
});

test('waking does not wait for a page whose thread is blocked', async ({
    page,
    dashboard,
    pageServer,
}) => {
    await waitForOverlayOpacity(page, 0.8);
    pageServer.setMode('unresponsive');
    await dashboard.body.evaluate((body, url) => {
        const synchronousRequest = new XMLHttpRequest();
        synchronousRequest.open('GET', url, false);
        setTimeout(() => synchronousRequest.send());
    }, pageServer.url);
    await expect.poll(() => pageServer.requestTimes).toHaveLength(1);

    await page.mouse.click(600, 400);

    await expect(page.getByTestId('dim-overlay')).toHaveCSS('opacity', '0');
});

test('a pull from the top edge reloads the page', async ({ page, dashboard, sampleServer }) => {
    await dimAndWake(page, dashboard.buttonPoint);

    await dragMouse(page, [600, 10], [600, 260]);
    await page.mouse.up();

    await expect.poll(() => sampleServer.requestedPaths).toHaveLength(2);
});

for (const [description, start, end] of [
    ['a drag down from mid-screen', [600, 300], [600, 600]],
    ['a diagonal drag from the top edge', [400, 10], [700, 260]],
]) {
    test(`${description} does not reload the page`, async ({ page, dashboard, sampleServer }) => {
        await dimAndWake(page, dashboard.buttonPoint);

        await dragMouse(page, start, end);
        await page.mouse.up();
        await waitForOverlayOpacity(page, 0.8);

        expect(sampleServer.requestedPaths).toHaveLength(1);
    });
}

test('holding the top right corner opens Settings', async ({ page, dashboard }) => {
    await dimAndWake(page, dashboard.buttonPoint);

    await page.mouse.move(1160, 20);
    await page.mouse.down();

    await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
});

test('holding three fingers opens Settings', async ({ page, dashboard }) => {
    await dimAndWake(page, dashboard.buttonPoint);
    const session = await page.context().newCDPSession(page);

    const touchPoints = [400, 500, 600].map((x, id) => ({ id, x, y: 90 }));
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

    await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
});
