import { screen } from '@testing-library/react-native';

import { FIVE_DASHBOARDS, KITCHEN } from '../helpers/configFixtures';
import { getVisibleDashboardUrl } from '../helpers/kioskDriver';
import { advanceTime, enterText, pressButton, renderApp, STARTUP_MS } from '../helpers/renderApp';

test('check 1: saving a custom URL on a fresh install shows that page with no controls', async () => {
    const app = await renderApp();

    await pressButton('Custom URL');
    await enterText('Address', 'http://192.168.1.20:3000');
    await pressButton('Save');
    await advanceTime(STARTUP_MS);

    expect(app.getPathname()).toBe('/');
    expect(getVisibleDashboardUrl()).toBe('http://192.168.1.20:3000/');
    // The corner target of the Settings gesture is the only control, and it draws nothing.
    expect(screen.getByRole(/^(button|tab)$/)).toBeEmptyElement();
});

test('check 4: Add opens Upgrade on the free tier with one dashboard', async () => {
    const app = await renderApp({ route: '/dashboards', config: { dashboards: [KITCHEN] } });

    await pressButton('Add dashboard');

    expect(app.getPathname()).toBe('/upgrade');
    expect(screen.getByRole('heading', { name: 'Duskpanel Pro' })).toBeOnTheScreen();
});

test('check 5: Add is disabled with a limit message for a subscriber with five dashboards', async () => {
    const config = { dashboards: FIVE_DASHBOARDS };
    const app = await renderApp({ route: '/dashboards', isPro: true, config });

    await pressButton('Add dashboard');

    expect(app.getPathname()).toBe('/dashboards');
    expect(screen.getByRole('button', { name: 'Add dashboard' })).toBeDisabled();
    expect(screen.getByText(/A panel holds up to 5 dashboards/)).toBeOnTheScreen();
});
