import { act, screen } from '@testing-library/react-native';

import { ENERGY, FIVE_DASHBOARDS, KITCHEN } from '../../test/helpers/configFixtures';
import { advanceTime, enterText, pressButton, renderApp } from '../../test/helpers/renderApp';

const LOCKED_LINK = {
    route: '/dashboard-editor?dashboardId=energy',
    config: { dashboards: [KITCHEN, ENERGY] },
};

async function setSubscription(app, isPro) {
    await act(() => app.billing.setPro(isPro));
    await advanceTime(500);
}

describe.each(['/add-dashboard', '/dashboard-editor?templateId=graphs'])(
    'a link to %s',
    (route) => {
        test('shows the limit instead of the form on the free tier', async () => {
            await renderApp({ route, config: { dashboards: [KITCHEN] } });

            expect(screen.getByText(/The free version shows one dashboard/)).toBeOnTheScreen();
            expect(screen.queryByRole('button', { name: 'Grafana' })).toBeNull();
        });

        test('shows the limit instead of the form to a subscriber with five dashboards', async () => {
            await renderApp({ route, isPro: true, config: { dashboards: FIVE_DASHBOARDS } });

            expect(screen.getByText(/Delete one to add another/)).toBeOnTheScreen();
            expect(screen.queryByRole('button', { name: 'Grafana' })).toBeNull();
        });
    },
);

test('a link to a locked dashboard shows the lock instead of the form', async () => {
    await renderApp(LOCKED_LINK);

    expect(screen.getByText('This dashboard is locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the lock leads to Upgrade', async () => {
    const app = await renderApp(LOCKED_LINK);

    await pressButton('See Duskpanel Pro');

    expect(app.getPathname()).toBe('/upgrade');
});

test('edits survive a lapse and a renewal', async () => {
    const app = await renderApp({ ...LOCKED_LINK, isPro: true });
    await enterText('Name', 'Solar');

    await setSubscription(app, false);
    expect(screen.getByText('This dashboard is locked')).toBeOnTheScreen();
    await setSubscription(app, true);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Solar');
});

test('a link to an unknown dashboard leads to the list', async () => {
    const app = await renderApp({ route: '/dashboard-editor?dashboardId=deleted' });
    expect(screen.getByText('Dashboard not found')).toBeOnTheScreen();

    await pressButton('Go to Dashboards');

    expect(app.getPathname()).toBe('/dashboards');
});
