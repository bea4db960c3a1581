import { screen } from '@testing-library/react-native';

import { queryPinSwitch, renderAppWithPin, triggerLockout } from '../../../test/helpers/pinDriver';
import { createTestServices, enterText, pressButton } from '../../../test/helpers/renderApp';

async function submitRecoveryCode(codeText) {
    await pressButton('Forgot PIN?');
    await enterText('Recovery code', codeText);
    await pressButton('Use recovery code');
}

test('the device passcode removes the PIN', async () => {
    const app = await renderAppWithPin();
    await pressButton('Forgot PIN?');
    await pressButton('Use device passcode');
    expect(queryPinSwitch()).not.toBeChecked();
    expect(app.secureStorage.items.size).toBe(0);
});

test('a rejected device passcode keeps the PIN', async () => {
    const app = await renderAppWithPin();
    app.deviceAuthentication.setState({ isAccepted: false });
    await pressButton('Forgot PIN?');
    await pressButton('Use device passcode');
    expect(screen.getByRole('alert')).toHaveTextContent(/passcode wasn’t confirmed/);
    expect(queryPinSwitch()).toBeNull();
});

test('a device without a passcode is not offered one', async () => {
    const app = await renderAppWithPin();
    app.deviceAuthentication.setState({ hasPasscode: false });
    await pressButton('Forgot PIN?');
    expect(screen.getByLabelText('Recovery code')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use device passcode' })).toBeNull();
});

test('a passcode added after the PIN was set cannot remove it', async () => {
    const services = createTestServices({ deviceAuthentication: { hasPasscode: false } });
    await renderAppWithPin({ services });
    services.deviceAuthentication.setState({ hasPasscode: true });
    await pressButton('Forgot PIN?');
    expect(screen.getByLabelText('Recovery code')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use device passcode' })).toBeNull();
});

test('the recovery code works after the device passcode was removed', async () => {
    const app = await renderAppWithPin();
    app.deviceAuthentication.setState({ hasPasscode: false });
    await submitRecoveryCode(app.recoveryCode);
    expect(queryPinSwitch()).not.toBeChecked();
});

test('the recovery code is accepted in lower case with spaces', async () => {
    const { recoveryCode } = await renderAppWithPin();
    await submitRecoveryCode(` ${recoveryCode.toLowerCase().replaceAll('-', ' ')} `);
    expect(queryPinSwitch()).not.toBeChecked();
});

test('the recovery code works during a lockout', async () => {
    const { recoveryCode } = await renderAppWithPin();
    await triggerLockout();
    await submitRecoveryCode(recoveryCode);
    expect(queryPinSwitch()).not.toBeChecked();
});

test.each([
    ['AAAA-BBBB-CCCC', 'That isn’t the recovery code for this PIN.'],
    ['AAAA-BBBB', 'A recovery code has 12 letters and digits.'],
])('the code %s is rejected with its cause', async (codeText, expectedError) => {
    await renderAppWithPin();
    await submitRecoveryCode(codeText);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(queryPinSwitch()).toBeNull();
});
