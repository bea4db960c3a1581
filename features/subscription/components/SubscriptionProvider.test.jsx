import { screen } from '@testing-library/react-native';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import { advanceTime, renderApp } from '../../../test/helpers/renderApp';

const SETTINGS = { route: '/settings', isPro: true, config: { dashboards: [KITCHEN] } };

test('a relaunch shows cached Pro without waiting for the store', async () => {
    const { billing, services, unmount } = await renderApp(SETTINGS);
    await unmount();
    billing.setFailure('unresponsive');

    await renderApp({ route: '/settings', services, startupMs: 100 });

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
});

test('a check that leaves the tier unchanged causes no React commit', async () => {
    const { billing, getCommitCount } = await renderApp(SETTINGS);
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    const expectedCommitCount = getCommitCount();

    billing.setPro(true, Date.now() + 60_000);
    await advanceTime(61_000, 1000);

    expect(getEntitlement).toHaveBeenCalledTimes(1);
    expect(getCommitCount()).toBe(expectedCommitCount);
});

test('unmounting removes the update listener', async () => {
    const { billing, unmount } = await renderApp(SETTINGS);
    expect(billing.getListenerCount()).toBe(1);
    await unmount();
    expect(billing.getListenerCount()).toBe(0);
});
