import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ENERGY } from '../../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../../test/helpers/hubDriver';
import { API_TOKEN, OWNER_LOGIN, SESSION } from '../../../../test/helpers/hubFixtures';
import { advanceTime, enterText, pressButton } from '../../../../test/helpers/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openAccount(hubState) {
    const app = await renderHubApp({
        session: SESSION,
        config: { dashboards: [ENERGY] },
        hubState,
    });
    await pressButton('Account');
    return app;
}

describe('sign-out', () => {
    test('revokes the session and returns to the Hub tab', async () => {
        const app = await openAccount();

        await pressButton('Sign out');

        expect(app.hub.revokedTokens).toContain(SESSION.token);
        expect(screen.getByRole('button', { name: 'Sign in to manage panels' })).toBeOnTheScreen();
    });

    test('deletes the token while the hub is unresponsive', async () => {
        const app = await openAccount({ availability: 'unresponsive' });

        await pressButton('Sign out');

        expect(app.readCredentials().session).toBeNull();
    });
});

describe('password change', () => {
    async function submitPasswords(currentPassword, newPassword) {
        await pressButton('Change password');
        await enterText('Current password', currentPassword);
        await enterText('New password', newPassword);
        await pressButton('Save password');
    }

    test('sends both passwords untrimmed', async () => {
        const { hub } = await openAccount();

        await submitPasswords(OWNER_LOGIN.password, ' a new password ');

        expect(hub.getRequests('PUT /api/v1/account/password')[0].body).toEqual({
            currentPassword: OWNER_LOGIN.password,
            newPassword: ' a new password ',
        });
    });

    test.each([
        ['wrong', 'a new password', 'That isn’t your current password.'],
        [OWNER_LOGIN.password, 'short', 'Use 8 characters or more.'],
    ])('rejects %j and %j', async (currentPassword, newPassword, expectedMessage) => {
        await openAccount();

        await submitPasswords(currentPassword, newPassword);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });
});

describe('account deletion', () => {
    async function submitDeletion(password) {
        await pressButton('Delete account');
        await enterText('Current password', password);
        await pressButton('Delete for good');
    }

    test('signs the owner out', async () => {
        const app = await openAccount();

        await submitDeletion(OWNER_LOGIN.password);

        expect(app.readCredentials().session).toBeNull();
        expect(app.getPathname()).toBe('/hub');
    });

    test('keeps the session after a wrong password', async () => {
        const app = await openAccount();

        await submitDeletion('wrong');

        expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
        expect(app.readCredentials().session).toEqual(SESSION);
    });
});

describe('an API token', () => {
    async function createToken() {
        const app = await openAccount();
        await pressButton('New API token');
        await enterText('Token name', 'Doorbell');
        await pressButton('Create token');
        return app;
    }

    test('is shown once', async () => {
        await createToken();
        expect(screen.getByText(API_TOKEN)).toBeOnTheScreen();

        await pressButton('Done');

        expect(screen.getByText('Doorbell')).toBeOnTheScreen();
        expect(screen.queryByText(API_TOKEN)).toBeNull();
    });

    test('can be copied', async () => {
        await createToken();

        await pressButton('Copy token');

        expect(setStringAsync).toHaveBeenCalledWith(API_TOKEN);
        expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
    });

    test('suspends the inactivity timeout while it is shown', async () => {
        await createToken();

        await advanceTime(180_000, 10_000);

        expect(screen.getByText(API_TOKEN)).toBeOnTheScreen();
    });

    test('can be revoked', async () => {
        await createToken();
        await pressButton('Done');

        await pressButton('Revoke Doorbell');
        await pressButton('Revoke token');

        expect(screen.getByText('No tokens yet')).toBeOnTheScreen();
    });
});
