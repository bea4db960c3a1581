import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/helpers/renderApp';

test.each(['Grafana', 'Homepage', 'Homarr', 'Dashy', 'Glance', 'Node-RED'])(
    'the %s tile opens the editor with its name prefilled',
    async (templateName) => {
        await renderApp();

        await pressButton(templateName);

        expect(screen.getByLabelText('Name')).toHaveDisplayValue(templateName);
    },
);

test.each([
    ['Home Assistant', '/home-server'],
    ['Custom URL', '/dashboard-editor'],
    ['Import a setup', '/import'],
    ['Use a hub', '/hub'],
])('"%s" opens %s', async (label, expectedPathname) => {
    const app = await renderApp();

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
});
