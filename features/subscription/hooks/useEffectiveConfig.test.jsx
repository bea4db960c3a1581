import { act, renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';

import StartupGate from '../../../components/StartupGate';
import { CONFIG_STORAGE_KEY } from '../../../services/configStore';
import ServicesProvider from '../../../services/ServicesProvider';
import {
    buildCycle,
    buildStorageItems,
    FIVE_DASHBOARDS,
} from '../../../test/helpers/configFixtures';
import { advanceTime, createTestServices, STARTUP_MS } from '../../../test/helpers/renderApp';
import SubscriptionProvider from '../components/SubscriptionProvider';
import useEffectiveConfig from './useEffectiveConfig';

const DAY_MS = 86_400_000;

const configArbitrary = fc.shuffledSubarray(FIVE_DASHBOARDS, { minLength: 1 }).chain((dashboards) =>
    fc.record({
        dashboards: fc
            .option(fc.string())
            .map((injectScript) => dashboards.map((dashboard) => ({ ...dashboard, injectScript }))),
        cycle: fc.shuffledSubarray(dashboards).map((included) => buildCycle(included)),
        settings: fc.record({
            activeDashboardId: fc.constantFrom(...dashboards.map(({ id }) => id)),
            nightEnabled: fc.boolean(),
            overlayColor: fc.constantFrom('#331A00', '#041433'),
            proximityEnabled: fc.boolean(),
        }),
    }),
);

const EVENTS = {
    lapse: ({ billing }) => billing.setPro(false),
    renewal: ({ billing }) => billing.setPro(true, Date.now() + DAY_MS),
    storeOffline: ({ billing }) => billing.setFailure('offline'),
    storeUnresponsive: ({ billing }) => billing.setFailure('unresponsive'),
    storeOnline: ({ billing }) => billing.setFailure(null),
    foreground: ({ appLifecycle }) => appLifecycle.setIsForeground(true),
    nextDay: () => jest.advanceTimersByTimeAsync(DAY_MS),
};
const eventNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(EVENTS)));

async function renderForSubscriber(config) {
    const services = createTestServices({ isPro: true });
    const storedText = buildStorageItems({ config })[CONFIG_STORAGE_KEY];
    services.storage.items.set(CONFIG_STORAGE_KEY, storedText);
    const { result, unmount } = await renderHook(useEffectiveConfig, {
        wrapper: ({ children }) => (
            <ServicesProvider deviceServices={services}>
                <StartupGate>
                    <SubscriptionProvider>{children}</SubscriptionProvider>
                </StartupGate>
            </ServicesProvider>
        ),
    });
    await advanceTime(STARTUP_MS);
    return { services, storedText, result, unmount };
}

beforeEach(() => jest.useFakeTimers());

test('a renewal restores the effective config exactly, regardless of what follows the lapse', async () => {
    const property = fc.asyncProperty(
        configArbitrary,
        eventNamesArbitrary,
        async (config, eventNames) => {
            const { services, storedText, result, unmount } = await renderForSubscriber(config);
            const applyEvent = (eventName) => act(() => EVENTS[eventName](services));
            const expectedConfig = result.current;

            await applyEvent('lapse');
            expect(result.current).not.toEqual(expectedConfig);
            for (const eventName of eventNames) await applyEvent(eventName);
            await applyEvent('renewal');
            // Checks that were still in flight now finish or time out.
            await advanceTime(10_000, 10_000);

            expect(result.current).toEqual(expectedConfig);
            expect(services.storage.items.get(CONFIG_STORAGE_KEY)).toBe(storedText);
            await unmount();
        },
    );
    await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
