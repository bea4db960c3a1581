import { screen } from '@testing-library/react-native';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import {
    completeSignIn,
    renderWithHomeServer,
    startSignIn,
} from '../../../test/helpers/homeServerDriver';
import {
    buildHomeDashboard,
    readStoredCredentials,
} from '../../../test/helpers/homeServerFixtures';
import { pressButton } from '../../../test/helpers/renderApp';

const HALLWAY = buildHomeDashboard({ id: 'hallway', name: 'Hallway', path: '/wall-panel/1' });

const renderScreen = (dashboards, options) =>
    renderWithHomeServer({
        route: '/home-server?dashboardId=kitchen',
        config: { dashboards },
        ...options,
    });

const readCredentialRefs = (app) =>
    app.readStoredConfig().dashboards.map(({ credentialRef }) => credentialRef);

test('a dashboard without a credentialRef gets a stored credential', async () => {
    const app = await renderScreen([KITCHEN]);
    await completeSignIn(app);
    expect(readCredentialRefs(app)).toEqual([HALLWAY.credentialRef]);
    expect(readStoredCredentials(app)).toMatchObject([{ ref: HALLWAY.credentialRef }]);
});

test('a dashboard of a signed-in server is linked without a login', async () => {
    const app = await renderScreen([KITCHEN, HALLWAY], { credential: {} });
    await startSignIn();
    expect(readCredentialRefs(app)).toEqual([HALLWAY.credentialRef, HALLWAY.credentialRef]);
});

test('a sign-in that cannot be stored is reported and revoked', async () => {
    const app = await renderScreen([KITCHEN]);
    jest.spyOn(app.secureStorage, 'setItem').mockRejectedValue(new Error('full'));
    await completeSignIn(app);
    expect(screen.getByText(/Couldn’t use this device’s keychain/)).toBeOnTheScreen();
    expect(app.homeServer.getRefreshTokens()).toEqual([]);
});

test('a dashboard whose server offers no sign-in can become a plain page', async () => {
    const app = await renderScreen([buildHomeDashboard()], { failure: 'htmlPage' });
    await startSignIn();
    await pressButton('Use it as a plain page');
    expect(readCredentialRefs(app)).toEqual([null]);
});

test('an unknown dashboardId is reported', async () => {
    await renderScreen([HALLWAY]);
    expect(screen.getByText('Dashboard not found')).toBeOnTheScreen();
});
