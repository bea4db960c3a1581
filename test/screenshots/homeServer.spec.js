import { ENERGY, LONGEST_DASHBOARD } from '../helpers/configFixtures';
import {
    buildHomeDashboard,
    buildHomeService,
    HOME_SERVER_URL,
} from '../helpers/homeServerFixtures';
import { pressButton } from '../playwright/controls';
import { getLoginFrame, submitLogin, test } from '../playwright/homeServerFixtures';

const LONGEST_SERVER_URL = new URL(LONGEST_DASHBOARD.url).origin;

const buildOptions = (discovery) => ({ route: '/home-server', fakes: { discovery } });

async function openServerList({ page, openApp }, services) {
    await openApp(buildOptions({ services }));
    await page.getByRole('radio').first().waitFor();
}

test('searching and none found', async ({ page, openApp, captureScreen }) => {
    await openApp(buildOptions({ services: [] }));
    await page.getByText('Searching…').waitFor();
    await captureScreen('home-server-searching');
    await page.getByText('No server found').waitFor();
    await captureScreen('home-server-none-found');
});

test('permission denied', async ({ page, openApp, captureScreen }) => {
    await openApp(buildOptions({ access: 'denied' }));
    await page.getByText(/isn’t allowed/).waitFor();
    await captureScreen('home-server-denied');
});

test('found and manual entry', async ({ page, openApp, captureScreen }) => {
    await openServerList({ page, openApp }, [
        buildHomeService('Home', HOME_SERVER_URL),
        buildHomeService('Workshop', 'http://workshop.local:8123'),
    ]);
    await captureScreen('home-server-found');

    await pressButton(page, 'Enter an address');
    await page.getByLabel('Address').fill('homeassistant.local::8123');
    await pressButton(page, 'Sign in');
    await captureScreen('home-server-invalid-address', { scrollTarget: page.getByRole('alert') });
});

test('unreachable over HTTPS, with the longest texts', async ({ page, openApp, captureScreen }) => {
    await openServerList({ page, openApp }, [
        buildHomeService(LONGEST_DASHBOARD.name, LONGEST_SERVER_URL),
    ]);
    await pressButton(page, 'Sign in');
    await captureScreen('home-server-unreachable', {
        scrollTarget: page.getByText(/Couldn’t reach/),
    });
});

test('server check', async ({ page, openApp, homeServer, captureScreen }) => {
    await openServerList({ page, openApp }, [buildHomeService('Home', homeServer.url)]);
    homeServer.setFailure('htmlPage');
    await pressButton(page, 'Sign in');
    await captureScreen('home-server-other-product', {
        scrollTarget: page.getByText(/isn’t Home Assistant/),
    });

    homeServer.setFailure('slow');
    await pressButton(page, 'Sign in');
    await captureScreen('home-server-checking');
});

test('login and picker', async ({ page, openApp, homeServer, captureScreen }) => {
    await openServerList({ page, openApp }, [buildHomeService('Home', homeServer.url)]);
    await page.route('**/auth/authorize*', () => {}, { times: 1 });
    await pressButton(page, 'Sign in');
    await captureScreen('home-server-login-loading');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Sign in');
    await getLoginFrame(page).getByLabel('Username').waitFor();
    await captureScreen('home-server-login');

    await submitLogin(page);
    await page.getByRole('radio', { name: 'Wall panel' }).click();
    await captureScreen('home-server-picker');
});

test('picker loading and failed', async ({ page, openApp, homeServer, captureScreen }) => {
    const sockets = [];
    await page.routeWebSocket('**/api/websocket', (socket) => sockets.push(socket));
    await openServerList({ page, openApp }, [buildHomeService('Home', homeServer.url)]);
    await pressButton(page, 'Sign in');
    await submitLogin(page);
    await page.getByText('Loading your dashboards…').waitFor();
    await captureScreen('home-server-picker-loading');

    await sockets[0].close();
    await page.getByText(/Couldn’t list/).waitFor();
    await captureScreen('home-server-picker-failed');
});

test('sign in again', async ({ page, openApp, captureScreen }) => {
    const dashboards = [
        buildHomeDashboard(),
        buildHomeDashboard({ id: 'longest', name: LONGEST_DASHBOARD.name }),
    ];
    await openApp({
        route: '/home-server?dashboardId=kitchen',
        isPro: true,
        config: { dashboards },
    });
    await page.getByText('Sign in to show').waitFor();
    await captureScreen('home-server-sign-in-again');
});

test('dashboard limit', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/home-server', config: { dashboards: [ENERGY] } });
    await page.getByText('No room for another dashboard').waitFor();
    await captureScreen('home-server-limit');
});

test('a server that is signed in already', async ({
    page,
    openApp,
    homeServer,
    previewUrl,
    captureScreen,
}) => {
    await openApp({
        ...buildOptions({ services: [buildHomeService('Home', homeServer.url)] }),
        isPro: true,
    });
    await page.getByRole('radio').waitFor();
    await pressButton(page, 'Sign in');
    await submitLogin(page);
    await pressButton(page, 'Add dashboard');
    await page.waitForURL(previewUrl);

    await page.goto(`${previewUrl}/home-server`);
    await page.getByText('Found on your network').waitFor();
    await captureScreen('home-server-signed-in');
});
