import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/helpers/renderApp';
import { renderSettings } from '../../../test/helpers/settingsDriver';

test('a relaunch shows cached Pro without waiting for the store', async () => {
    const { billing, services, unmount } = await renderSettings();
    await unmount();
    billing.setFailure('unresponsive');

    await renderApp({ route: '/settings', services, startupMs: 100 });

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
});

test('a check that leaves the tier unchanged causes no React commit', async () => {
    const { billing, getCommitCount } = await renderSettings();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    const expectedCommitCount = getCommitCount();

    billing.setPro(true, Date.now() + 60_000);
    await advanceTime(61_000, 1000);

    expect(getEntitlement).toHaveBeenCalledTimes(1);
    expect(getCommitCount()).toBe(expectedCommitCount);
});

test('unmounting removes the update listener', async () => {
    const { billing, unmount } = await renderSettings();
    expect(billing.getListenerCount()).toBe(1);
    await unmount();
    expect(billing.getListenerCount()).toBe(0);
});
