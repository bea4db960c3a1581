import { buildCycle, ENERGY, GREENHOUSE, KITCHEN } from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';

const dashboards = [KITCHEN, ENERGY, GREENHOUSE];
const CYCLE_EDITOR = {
    route: '/cycle',
    isPro: true,
    config: { dashboards, cycle: buildCycle(dashboards) },
};

const getHandle = (page, name) => page.getByRole('button', { name: `Reorder ${name}` });

async function dragEntry(page, name, targetName) {
    const target = await getHandle(page, targetName).boundingBox();
    await getHandle(page, name).hover();
    await page.mouse.down();
    // The grid activates a drag from a timer, and treats earlier movement as scrolling.
    await page.waitForTimeout(300);
    await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
    await expect.poll(async () => (await getDisplayedOrder(page)).at(-1)).toBe(name);
    await page.mouse.up();
}

async function getDisplayedOrder(page) {
    const positions = await Promise.all(
        dashboards.map(async ({ name }) => ({
            name,
            ...(await getHandle(page, name).boundingBox()),
        })),
    );
    return positions.sort((first, second) => first.y - second.y).map(({ name }) => name);
}

async function readStoredOrder(page) {
    const storedText = await page.evaluate(() => localStorage.getItem('duskpanel.config'));
    return JSON.parse(storedText).cycle.entries.map((entry) => entry.dashboardId);
}

test('a first launch leads to a dashboard that is still there after a relaunch', async ({
    page,
    openApp,
    sampleServer,
}) => {
    await openApp();
    await page.getByRole('button', { name: 'Custom URL' }).click();
    await page.getByLabel('Address').fill(sampleServer.url.replace('http://', ''));
    await page.getByRole('button', { name: 'Save' }).click();

    const frame = page.locator('iframe');
    await expect(frame.contentFrame().getByRole('heading').first()).toBeVisible();
    await expect.poll(() => frame.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });

    await page.reload();
    await expect(frame.contentFrame().getByRole('heading').first()).toBeVisible();
});

test.describe('dragging the first cycle entry to the end', () => {
    test.beforeEach(async ({ page, openApp }) => {
        await openApp(CYCLE_EDITOR);
        await expect(page.getByRole('switch', { name: 'Cycle dashboards' })).toBeChecked();
    });

    test('stores the new order', async ({ page }) => {
        await dragEntry(page, 'Kitchen', 'Greenhouse');

        await expect.poll(() => readStoredOrder(page)).toEqual(['energy', 'greenhouse', 'kitchen']);
        expect(await getDisplayedOrder(page)).toEqual(['Energy', 'Greenhouse', 'Kitchen']);
    });

    test('restores the displayed order when the write fails', async ({ page }) => {
        await page.evaluate(() => {
            window.duskpanel.storage.setItem = () => Promise.reject(new Error('Storage is full'));
        });

        await dragEntry(page, 'Kitchen', 'Greenhouse');

        await expect(page.getByText('Couldn’t save that change')).toBeVisible();
        await expect
            .poll(() => getDisplayedOrder(page))
            .toEqual(['Kitchen', 'Energy', 'Greenhouse']);
    });
});

test('the cycle list is laid out again when a rotation changes its row heights', async ({
    page,
    openApp,
}) => {
    const getRowDistance = async () =>
        (await getHandle(page, 'Energy').boundingBox()).y -
        (await getHandle(page, 'Kitchen').boundingBox()).y;
    await page.setViewportSize({ width: 390, height: 844 });
    await openApp(CYCLE_EDITOR);
    const portraitDistance = await getRowDistance();

    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(getRowDistance).toBeLessThan(portraitDistance);
    await page.setViewportSize({ width: 390, height: 844 });

    await expect.poll(getRowDistance).toBe(portraitDistance);
});
