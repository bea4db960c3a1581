import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { ENERGY } from '../../../test/helpers/configFixtures';
import {
    getVisibleDashboardUrl,
    openSettingsByGesture,
    renderKiosk,
} from '../../../test/helpers/kioskDriver';
import { advanceTime, createTestServices } from '../../../test/helpers/renderApp';

function throwRenderError() {
    throw new Error('Render failed');
}

async function renderThrowingKiosk() {
    const services = createTestServices();
    const WebView = jest.fn(throwRenderError);
    const app = await renderKiosk({ services: { ...services, WebView } });
    WebView.mockImplementation((props) => <services.WebView {...props} />);
    return app;
}

// React reports each caught error to the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a render error shows the recovery screen', async () => {
    await renderThrowingKiosk();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

test('a render error is logged', async () => {
    const { readLogMessages } = await renderThrowingKiosk();

    expect(readLogMessages()).toEqual(['Render failed']);
});

test('the Kiosk returns by itself after a render error', async () => {
    await renderThrowingKiosk();

    await advanceTime(11_000);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});

test('a setup screen that always throws is replaced by the Kiosk', async () => {
    const { webViews } = await renderKiosk({ isPro: true, settings: { nightEnabled: true } });
    await useCalendars.withImplementation(throwRenderError, async () => {
        await openSettingsByGesture();
        expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

        await advanceTime(11_000);
    });

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
    expect(webViews.getViews()).toHaveLength(1);
});
