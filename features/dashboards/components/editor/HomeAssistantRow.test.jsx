import { screen } from '@testing-library/react-native';

import { KITCHEN } from '../../../../test/helpers/configFixtures';
import { completeSignIn, renderWithHomeServer } from '../../../../test/helpers/homeServerDriver';
import { HOME_SERVER_URL } from '../../../../test/helpers/homeServerFixtures';
import { enterText, pressButton } from '../../../../test/helpers/renderApp';

const START_URL = `${HOME_SERVER_URL}/`;

function openEditor(fields) {
    const config = { dashboards: [{ ...KITCHEN, url: START_URL, ...fields }] };
    return renderWithHomeServer({ route: '/dashboard-editor?dashboardId=kitchen', config });
}

function redirectNextRequest() {
    jest.spyOn(globalThis, 'fetch').mockImplementationOnce((url, options) =>
        fetch(HOME_SERVER_URL + new URL(url).pathname, options),
    );
}

test.each([
    ['at the saved address', START_URL],
    ['that redirects to another origin', 'http://old-name.local:8123/'],
])('a sign-in %s is kept by a later save, along with earlier edits', async (_description, url) => {
    const app = await openEditor({ url });
    await enterText('Name', 'Pantry');
    redirectNextRequest();

    await pressButton('Home Assistant sign-in');
    await completeSignIn(app);
    await pressButton('Save');

    expect(app.readStoredConfig().dashboards).toMatchObject([
        { name: 'Pantry', url: START_URL, credentialRef: expect.any(String) },
    ]);
});

test('the sign-in row is disabled while another origin is unsaved', async () => {
    await openEditor();

    await enterText('Address', 'nas.local:8123');

    expect(screen.getByRole('button', { name: 'Home Assistant sign-in' })).toBeDisabled();
});

test('saving another origin clears credentialRef', async () => {
    const app = await openEditor({ credentialRef: 'credential' });

    await enterText('Address', 'nas.local:8123');
    await pressButton('Save');

    expect(app.readStoredConfig().dashboards[0].credentialRef).toBeNull();
});
