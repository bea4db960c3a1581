import { fireEvent, screen } from '@testing-library/react-native';

import { buildCycle, ENERGY, HOMELAB, KITCHEN } from '../../../test/helpers/configFixtures';
import {
    advanceTime,
    enterText,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/helpers/renderApp';

const CYCLE_SWITCH = 'Cycle dashboards';
const CYCLE = buildCycle([KITCHEN, ENERGY], [60, 40]);

async function openCycleEditor({ isPro = true, ...configFields } = {}) {
    const config = { dashboards: [KITCHEN, ENERGY, HOMELAB], cycle: CYCLE, ...configFields };
    const app = await renderApp({ route: '/cycle', isPro, config });
    return { ...app, readCycle: () => app.readStoredConfig().cycle };
}

const getButton = (name) => screen.getByRole('button', { name });

describe('entries', () => {
    test('add up to the duration of one round', async () => {
        await openCycleEditor();

        expect(screen.getByText('One round takes 1 min 40 s')).toBeOnTheScreen();
    });

    test('are appended with the default duration', async () => {
        const app = await openCycleEditor();

        await pressButton('Add Homelab to the cycle');

        expect(app.readCycle()).toMatchObject(buildCycle([KITCHEN, ENERGY, HOMELAB], [60, 40, 30]));
    });

    test('move to the excluded list when removed', async () => {
        const app = await openCycleEditor();

        await pressButton('Remove Kitchen from the cycle');

        expect(app.readCycle()).toMatchObject(buildCycle([ENERGY], [40]));
        expect(getButton('Add Kitchen to the cycle')).toBeOnTheScreen();
    });

    test.each([
        ['Kitchen', 'moveDown'],
        ['Energy', 'moveUp'],
    ])('are reordered by the only accessibility action of %s, %s', async (name, actionName) => {
        const app = await openCycleEditor();
        const handle = getButton(`Reorder ${name}`);
        expect(handle.props.accessibilityActions).toMatchObject([{ name: actionName }]);

        await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });

        expect(app.readCycle()).toMatchObject(buildCycle([ENERGY, KITCHEN], [40, 60]));
    });
});

describe('a duration', () => {
    test.each([
        ['More', '50 s'],
        ['Less', '30 s'],
    ])('steps with "%s time" to %s', async (direction, expectedText) => {
        await openCycleEditor();

        await pressButton(`${direction} time for Energy`);

        expect(getButton(`Time for Energy: ${expectedText}`)).toBeOnTheScreen();
    });

    test('counts every press during a slow write', async () => {
        const app = await openCycleEditor();
        jest.spyOn(app.storage, 'setItem').mockImplementationOnce(
            () => new Promise((resolve) => setTimeout(resolve, 500)),
        );

        await pressButton('More time for Energy');
        await pressButton('More time for Energy');
        await advanceTime(500);

        expect(app.readCycle().entries[1].durationSec).toBe(60);
    });

    test('cannot step past either end of its range', async () => {
        await openCycleEditor({ cycle: buildCycle([KITCHEN, ENERGY], [10, 3600]) });

        expect(getButton('Less time for Kitchen')).toBeDisabled();
        expect(getButton('More time for Energy')).toBeDisabled();
    });

    test('can be typed', async () => {
        const app = await openCycleEditor();

        await pressButton('Time for Energy: 40 s');
        await enterText('Duration', '75');
        await pressButton('Set');

        expect(app.readCycle()).toMatchObject(buildCycle([KITCHEN, ENERGY], [60, 75]));
    });

    test('is refused when typed outside its range', async () => {
        await openCycleEditor();

        await pressButton('Time for Energy: 40 s');
        await enterText('Duration', '9');
        await pressButton('Set');

        expect(screen.getByRole('alert')).toHaveTextContent('Choose between 10 s and 1 h.');
    });
});

describe('options', () => {
    test.each([
        ['switch', CYCLE_SWITCH, { enabled: false }],
        ['radio', 'Stay bright', { dimMode: 'disabledWhileCycling' }],
        ['switch', 'Keep pages loaded', { preload: false }],
    ])('the %s "%s" stores %j', async (role, name, expectedFields) => {
        const app = await openCycleEditor();

        await pressControl(role, name);

        expect(app.readCycle()).toMatchObject({ ...CYCLE, ...expectedFields });
    });

    test('switching on an empty cycle includes every dashboard', async () => {
        const app = await openCycleEditor({ cycle: {} });

        await pressControl('switch', CYCLE_SWITCH);

        expect(app.readCycle()).toMatchObject(buildCycle([KITCHEN, ENERGY, HOMELAB]));
    });
});

describe('a cycle that cannot run', () => {
    test('shows a warning when enabled with one entry', async () => {
        await openCycleEditor({ cycle: buildCycle([KITCHEN]) });

        expect(screen.getByText('Not running until it has two dashboards')).toBeOnTheScreen();
    });

    test.each([
        [true, '/add-dashboard'],
        [false, '/upgrade'],
    ])('with one dashboard and isPro %s leads to %s', async (isPro, expectedPathname) => {
        const app = await openCycleEditor({ isPro, dashboards: [KITCHEN], cycle: {} });

        await pressButton('Add a dashboard');

        expect(app.getPathname()).toBe(expectedPathname);
    });
});

describe('on the free tier', () => {
    test('a saved cycle shows as off, with the Pro badge', async () => {
        await openCycleEditor({ isPro: false });

        const cycleSwitch = screen.getByRole('switch', { name: CYCLE_SWITCH });
        expect(cycleSwitch).not.toBeChecked();
        expect(cycleSwitch).toHaveTextContent(/Pro/);
    });

    test.each([
        ['switch', CYCLE_SWITCH],
        ['radio', 'Stay bright'],
        ['button', 'More time for Energy'],
        ['button', 'Time for Energy: 40 s'],
        ['button', 'Remove Energy from the cycle'],
        ['button', 'Add Homelab to the cycle'],
    ])('the %s "%s" opens Upgrade instead of changing the cycle', async (role, name) => {
        const app = await openCycleEditor({ isPro: false });
        const savedCycle = app.readCycle();

        await pressControl(role, name);

        expect(app.getPathname()).toBe('/upgrade');
        expect(app.readCycle()).toEqual(savedCycle);
    });
});
