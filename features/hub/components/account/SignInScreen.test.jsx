import { screen } from '@testing-library/react-native';

import { renderHubApp, submitSignInForm } from '../../../../test/helpers/hubDriver';
import { OWNER_LOGIN, SESSION, VALID_CODE } from '../../../../test/helpers/hubFixtures';
import { advanceTime, enterText, pressButton } from '../../../../test/helpers/renderApp';

async function openSignIn(hubState) {
    const app = await renderHubApp({ hubState });
    await pressButton('Sign in to manage panels');
    return app;
}

describe('sign-in', () => {
    test('opens the panel list', async () => {
        const app = await openSignIn();

        await submitSignInForm();
        await advanceTime(300);

        expect(app.getPathname()).toBe('/hub');
        expect(screen.getByText('2 of 3 online on hub.local:8700')).toBeOnTheScreen();
    });

    test('shows a wrong password at its field', async () => {
        await openSignIn();

        await submitSignInForm({ ...OWNER_LOGIN, password: 'wrong' });

        expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
    });

    test('sends no request for an invalid email', async () => {
        const { hub } = await openSignIn();

        await submitSignInForm({ ...OWNER_LOGIN, email: 'owner' });

        expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
        expect(hub.requests).toEqual([]);
    });

    test('discards a token that arrives after the hub address was removed', async () => {
        const app = await openSignIn({ responseDelayMs: 3000 });
        await submitSignInForm();

        await pressButton('Back');
        await pressButton('Forget this hub');
        await advanceTime(3000);

        expect(app.readCredentials().session).toBeNull();
    });

    test('can be resubmitted after a rate limit', async () => {
        const app = await openSignIn({ errorCodes: { 'POST /api/v1/session': 'rate_limited' } });
        await submitSignInForm();
        expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();

        app.hub.errorCodes = {};
        await pressButton('Sign in');

        expect(app.readCredentials().session).toEqual(SESSION);
    });
});

describe('an expired session', () => {
    test('is reported on the Hub tab', async () => {
        const app = await renderHubApp({ session: SESSION });

        await app.revokeToken('/owner', SESSION.token);

        expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
        expect(screen.queryByText('Kitchen wall')).toBeNull();
    });

    test('resumes on the same screen after sign-in', async () => {
        const app = await renderHubApp({ session: SESSION, route: '/hub-account' });
        await app.revokeToken('/owner', SESSION.token);
        expect(screen.getByText('Your session has ended')).toBeOnTheScreen();

        app.hub.revokedTokens.clear();
        await submitSignInForm();

        expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
    });
});

describe('password reset', () => {
    async function requestResetCode(hubState) {
        const app = await openSignIn(hubState);
        await enterText('Email', OWNER_LOGIN.email);
        await pressButton('Forgot your password?');
        await pressButton('Send code');
        return app;
    }

    async function submitNewPassword(code) {
        await enterText('Reset code', code);
        await enterText('New password', 'a new password');
        await pressButton('Set password');
        await advanceTime(300);
    }

    test('sets the password and signs in', async () => {
        const app = await requestResetCode();

        await submitNewPassword(VALID_CODE);

        expect(app.hub.password).toBe('a new password');
        expect(screen.getByRole('heading', { name: 'Panels' })).toBeOnTheScreen();
    });

    test('shows a wrong code at its field', async () => {
        await requestResetCode();

        await submitNewPassword('AAAA-BBBB');

        expect(screen.getByRole('alert')).toHaveTextContent(/wrong, used or expired/);
    });

    test('names the alternative when the hub has no mail server', async () => {
        const errorCodes = { 'POST /api/v1/password-reset/code': 'mail_not_configured' };
        await requestResetCode({ errorCodes });

        expect(screen.getByText(/flask set-password/)).toBeOnTheScreen();
    });
});
