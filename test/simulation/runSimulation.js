import { act } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';

import { setTimeOfDay } from '../../utils/nightWindow';
import { buildCycle, ENERGY, GREENHOUSE, HOMELAB, NEWS } from '../helpers/configFixtures';
import { buildHomeDashboard } from '../helpers/homeServerFixtures';
import { mockHomeServer } from '../helpers/homeServerMock';
import { getOverlayOpacity, getVisibleDashboardUrl } from '../helpers/kioskDriver';
import { createTestServices, renderApp } from '../helpers/renderApp';
import { FAULTS, MINUTE_MS } from './faults';

export const DAY_COUNT = 30;
// Daylight saving time starts on 28 March in the tests' time zone.
const START_DATE = new Date('2027-03-10T07:00');
const RENEWAL_DAY_INDEX = 12;
const RECOVERY_STEP_MS = 250;
const MAX_RECOVERY_MS = 10 * MINUTE_MS;

/** Steps synchronously, because the asynchronous clock takes a real millisecond per timer. */
async function advanceUntil(endTime, stepMs) {
    while (Date.now() < endTime) {
        await act(() => jest.advanceTimersByTime(Math.min(stepMs, endTime - Date.now())));
    }
    // React Native's mocks record every call, which over a month takes gigabytes.
    jest.clearAllMocks();
}

const advanceBy = (durationMs, stepMs) => advanceUntil(Date.now() + durationMs, stepMs);

async function measureTimeUntil(isSatisfied, startTime) {
    while (!isSatisfied() && Date.now() - startTime < MAX_RECOVERY_MS) {
        await advanceBy(RECOVERY_STEP_MS, RECOVERY_STEP_MS);
    }
    return Date.now() - startTime;
}

export async function startPanel() {
    jest.useFakeTimers({ now: START_DATE });
    const expiresAt = addDays(START_DATE, RENEWAL_DAY_INDEX).getTime();
    const services = createTestServices({ billing: { pro: true, expiresAt } });
    const homeServer = mockHomeServer(services);
    homeServer.seedCredential();

    const dashboards = [
        buildHomeDashboard(),
        ENERGY,
        GREENHOUSE,
        HOMELAB,
        { ...NEWS, reloadIntervalSec: 7200 },
    ];
    const cycle = buildCycle(dashboards, [3600, 1500, 2100, 900, 2700]);
    const app = await renderApp({
        services,
        config: { dashboards, cycle, settings: { nightEnabled: true } },
    });

    function getVisibleView() {
        const url = getVisibleDashboardUrl();
        return url && app.webViews.getView(url);
    }
    return { ...app, homeServer, getVisibleView };
}

async function runFault(panel, name, durationPercent) {
    const { getVisibleView, homeServer, network, webViews } = panel;
    const { maxDurationMs, respond, start } = FAULTS[name];
    if (respond) webViews.setResponder((url) => respond(url, panel));
    await act(() => start(panel));
    await advanceBy((maxDurationMs * durationPercent) / 100, 2000);

    webViews.setResponder(homeServer.respondToPage);
    homeServer.setFailure(null);
    if (!(await network.getIsConnected())) await act(() => network.setIsConnected(true));

    const clearedAt = Date.now();
    const recoveryMs = await measureTimeUntil(
        () => getVisibleView()?.isFrozen === false,
        clearedAt,
    );
    const signInRecoveryMs = await measureTimeUntil(
        () => homeServer.getFrontendState()?.isConnected,
        clearedAt,
    );
    await advanceBy(5 * MINUTE_MS, 2000);
    return { name, recoveryMs, signInRecoveryMs };
}

async function countResources({ appLifecycle, billing, network, webViews }) {
    await advanceBy(5 * MINUTE_MS, 2000);
    return {
        timerCount: jest.getTimerCount(),
        listenerCounts: [appLifecycle, billing, network].map((fake) => fake.getListenerCount()),
        viewCount: webViews.getViews().length,
    };
}

async function readOpacityAt(date, timeText) {
    await advanceUntil(setTimeOfDay(date, timeText), 2 * MINUTE_MS);
    await advanceBy(2000, 1000);
    return getOverlayOpacity();
}

/** Runs a cycling panel with one seeded fault a day, and returns what was observed. */
export async function runSimulation(panel) {
    const faultNames = Object.keys(FAULTS);
    const faultTimings = fc.sample(
        fc.record({
            delayMs: fc.integer({ min: 0, max: 720 * MINUTE_MS }),
            durationPercent: fc.integer({ min: 20, max: 100 }),
        }),
        { seed: 30, numRuns: DAY_COUNT, unbiased: true },
    );

    const initialResources = await countResources(panel);
    const recoveries = [];
    const nightOpacities = [];
    let spuriousRemountCount = 0;
    for (const [dayIndex, { delayMs, durationPercent }] of faultTimings.entries()) {
        const today = addDays(START_DATE, dayIndex);
        const tomorrow = addDays(today, 1);
        if (dayIndex === RENEWAL_DAY_INDEX) {
            await act(() => panel.billing.setPro(true, addDays(today, 30).getTime()));
        }
        await advanceBy(delayMs, 2 * MINUTE_MS);
        recoveries.push(
            await runFault(panel, faultNames[dayIndex % faultNames.length], durationPercent),
        );
        const recoveredViews = panel.webViews.getViews();
        nightOpacities.push([
            await readOpacityAt(today, '21:59'),
            await readOpacityAt(today, '22:00'),
            await readOpacityAt(tomorrow, '05:59'),
            await readOpacityAt(tomorrow, '06:00'),
        ]);
        spuriousRemountCount += panel.webViews
            .getViews()
            .filter((view) => !recoveredViews.includes(view)).length;
    }

    return {
        initialResources,
        finalResources: await countResources(panel),
        recoveries,
        nightOpacities,
        spuriousRemountCount,
        refreshCount: panel.homeServer.countRequests('/auth/token'),
        failedLoginCount: panel.homeServer.getFailedLoginCount(),
    };
}
