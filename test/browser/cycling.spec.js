import { buildCycle } from '../helpers/configFixtures';
import { startFrameRecording, waitForSwitches } from '../playwright/blankFrames';
import { expect, test } from '../playwright/fixtures';
import { buildDashboards, shortenTimeout, waitForPages } from '../playwright/kioskPage';

const SWITCH_COUNT = 50;

test('five preloaded pages switch 50 times with no blank frame or request', async ({
    page,
    openApp,
    pageServer,
}) => {
    const dashboards = buildDashboards(pageServer.getPageUrls(5));
    const cycle = buildCycle(dashboards, Array(5).fill(11), { dimMode: 'disabledWhileCycling' });
    await shortenTimeout(page, 11_000, 700);
    await openApp({ isPro: true, config: { dashboards, cycle } });
    await waitForPages(page, 5);
    await waitForSwitches(page, 1);

    const stopFrameRecording = await startFrameRecording(page);
    await waitForSwitches(page, SWITCH_COUNT);
    const { frameCount, blankFrameCount } = await stopFrameRecording();

    expect(frameCount).toBeGreaterThan(SWITCH_COUNT);
    expect(blankFrameCount).toBe(0);
    expect(pageServer.requestTimes).toHaveLength(5);
});
