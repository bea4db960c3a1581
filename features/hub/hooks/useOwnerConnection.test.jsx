import { ENERGY } from '../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../test/helpers/hubDriver';
import { PAIRING, SESSION } from '../../../test/helpers/hubFixtures';
import { pressButton } from '../../../test/helpers/renderApp';

test.each([
    ['ends the session on a paired device', PAIRING, null],
    ['keeps the session on an unpaired device', null, SESSION],
])('a return to the Kiosk %s', async (description, pairing, expectedSession) => {
    const app = await renderHubApp({ pairing, session: SESSION, config: { dashboards: [ENERGY] } });

    await pressButton('Show panel');

    expect(app.readCredentials().session).toEqual(expectedSession);
});
