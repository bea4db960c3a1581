import { FAULTS } from './faults';
import { DAY_COUNT, runSimulation, startPanel } from './runSimulation';

const SIMULATION_TIMEOUT_MS = 900_000;
const TOKEN_LIFETIMES_PER_DAY = 48;

let result;
beforeAll(async () => {
    const panel = await startPanel();
    // React's development build captures a stack for each element, which doubles the run time.
    const stackTraceLimit = jest.replaceProperty(Error, 'stackTraceLimit', 0);
    result = await runSimulation(panel).finally(stackTraceLimit.restore);
}, SIMULATION_TIMEOUT_MS);

test.each(Object.keys(FAULTS))('a live page returns in time after each %s', (name) => {
    const recoveries = result.recoveries.filter((recovery) => recovery.name === name);

    expect(recoveries).not.toHaveLength(0);
    for (const { recoveryMs } of recoveries) {
        expect(recoveryMs).toBeLessThanOrEqual(FAULTS[name].recoveryLimitMs);
    }
});

test('Home Assistant reconnects within 5 minutes of each fault', () => {
    expect(result.recoveries.filter((recovery) => recovery.signInRecoveryMs > 300_000)).toEqual([]);
});

test('no web view is remounted without a fault', () => {
    expect(result.spuriousRemountCount).toBe(0);
});

test('tokens are refreshed all month without one failed login', () => {
    expect(result.refreshCount).toBeGreaterThan(DAY_COUNT * TOKEN_LIFETIMES_PER_DAY);
    expect(result.failedLoginCount).toBe(0);
});

test('night mode follows the wall clock across the daylight saving change', () => {
    expect(result.nightOpacities).toEqual(Array(DAY_COUNT).fill([0.8, 0.95, 0.95, 0.8]));
});

test('the month ends with as many timers, listeners and views as it began with', () => {
    expect(result.finalResources).toEqual(result.initialResources);
});
