import { fireEvent, screen } from '@testing-library/react-native';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import { enterPin, PIN, renderAppWithPin } from '../../../test/helpers/pinDriver';
import {
    adjustSlider,
    advanceTime,
    createTestServices,
    enterText,
    pressButton,
    pressControl,
    renderApp,
} from '../../../test/helpers/renderApp';
import { renderSettings } from '../../../test/helpers/settingsDriver';

const advanceSeconds = (seconds) => advanceTime(seconds * 1000, 1000);
const getSlider = () => screen.getByRole('adjustable', { name: 'Dim level' });

async function expectReturnAfterTimeout(app) {
    await advanceSeconds(118);
    expect(app.getPathname()).not.toBe('/');
    await advanceSeconds(3);
    expect(app.getPathname()).toBe('/');
}

test('an untouched setup screen returns to the Kiosk after 2 minutes', async () => {
    await expectReturnAfterTimeout(await renderSettings({ isPro: false }));
});

test('an untouched PIN keypad returns to the Kiosk after 2 minutes', async () => {
    await expectReturnAfterTimeout(await renderAppWithPin());
});

test.each([
    ['a touch', () => fireEvent(getSlider(), 'touchStart')],
    ['a slider drag', () => fireEvent(getSlider(), 'touchMove')],
    ['a change saved with a screen reader', () => adjustSlider('Dim level', 'decrement')],
    ['navigation with a screen reader', () => pressButton('Diagnostics')],
])('%s restarts the timeout', async (description, performActivity) => {
    const app = await renderSettings({ isPro: false });
    await advanceSeconds(100);
    await performActivity();
    await expectReturnAfterTimeout(app);
});

test('a touch inside a sheet restarts the timeout', async () => {
    const app = await renderSettings({ isPro: false });
    await pressButton('Export setup');
    await advanceSeconds(100);
    await fireEvent(screen.getByText('In the file'), 'touchStart');
    await expectReturnAfterTimeout(app);
});

test('a touch causes no React commit', async () => {
    const app = await renderSettings({ isPro: false });
    const commitCount = app.getCommitCount();
    await fireEvent(getSlider(), 'touchStart');
    await advanceSeconds(1);
    expect(app.getCommitCount()).toBe(commitCount);
});

test('unsaved input suspends the timeout until it is saved', async () => {
    const app = await renderSettings({ isPro: false });
    await pressControl('switch', 'Settings PIN');
    await enterPin(PIN + PIN);
    await advanceSeconds(180);
    await pressButton('Save PIN');
    await expectReturnAfterTimeout(app);
});

test('an open file picker suspends the timeout', async () => {
    const services = createTestServices();
    services.files.pickFile = () => new Promise(() => {});
    const app = await renderApp({ route: '/import', config: { dashboards: [KITCHEN] }, services });
    await advanceSeconds(180);
    expect(app.getPathname()).toBe('/import');
});

test('a setup screen stays open when there is no dashboard', async () => {
    const app = await renderSettings({ isPro: false, dashboards: [] });
    await advanceSeconds(180);
    expect(app.getPathname()).toBe('/settings');
});

test('input in a hidden tab does not suspend the timeout', async () => {
    const app = await renderApp({ route: '/hub', config: { dashboards: [KITCHEN] } });
    await enterText('Hub address', 'h');
    await pressControl('tab', 'Settings');

    await advanceTime(121_000, 1000);

    expect(app.getPathname()).toBe('/');
});
