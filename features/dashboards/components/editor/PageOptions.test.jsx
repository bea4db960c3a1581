import { screen } from '@testing-library/react-native';

import { ENERGY } from '../../../../test/helpers/configFixtures';
import {
    enterText,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../test/helpers/renderApp';

const EDITOR = { route: '/dashboard-editor?dashboardId=energy', config: { dashboards: [ENERGY] } };

let app;

async function saveDashboard() {
    await pressButton('Save');
    return app.readStoredConfig().dashboards[0];
}

test('the idle override can be cleared', async () => {
    const dashboards = [{ ...ENERGY, idleSecondsOverride: 30 }];
    app = await renderApp({ ...EDITOR, config: { dashboards } });

    await pressButton('Dim after');
    await pressControl('radio', 'Same as Settings');

    expect(await saveDashboard()).toMatchObject({ idleSecondsOverride: null });
});

describe('on the free tier', () => {
    beforeEach(async () => {
        app = await renderApp(EDITOR);
    });

    test('the template’s idle suggestion applies with one press', async () => {
        await pressButton('Dim after');
        await pressButton('Use 5 min');

        expect(await saveDashboard()).toMatchObject({ idleSecondsOverride: 300 });
    });

    test('the idle override can be typed', async () => {
        await pressButton('Dim after');
        await pressControl('radio', 'Other');
        await enterText('Duration', '45');
        await pressButton('Set');

        expect(await saveDashboard()).toMatchObject({ idleSecondsOverride: 45 });
    });

    test('the timed reload is stored', async () => {
        await pressButton('Timed reload');
        await pressControl('radio', '1 h');

        expect(await saveDashboard()).toMatchObject({ reloadIntervalSec: 3600 });
    });

    test('return to start page is stored', async () => {
        await pressControl('switch', 'Return to start page');

        expect(await saveDashboard()).toMatchObject({ returnToStartPage: true });
    });

    test('a changed option counts as an unsaved edit', async () => {
        await pressControl('switch', 'Return to start page');

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('edits survive the visit to Upgrade that the page script row starts', async () => {
        await enterText('Name', 'Solar');

        await pressButton('Page script');
        expect(app.getPathname()).toBe('/upgrade');
        await pressButton('Close');

        expect(await saveDashboard()).toMatchObject({ name: 'Solar' });
    });
});

describe('a subscriber’s page script', () => {
    beforeEach(async () => {
        app = await renderApp({ ...EDITOR, isPro: true });
        await pressButton('Page script');
    });

    test.each(['Done', 'Close'])(
        'is kept as typed when the sheet closes with %s',
        async (label) => {
            const injectScript = "document.title = 'Energy';\n";
            await enterText('Script', injectScript);
            await pressButton(label);

            expect(await saveDashboard()).toMatchObject({ injectScript });
        },
    );

    test('is typed without keyboard substitutions', () => {
        expect(screen.getByLabelText('Script').props).toMatchObject({
            autoCapitalize: 'none',
            autoCorrect: false,
            keyboardType: 'ascii-capable',
        });
    });

    test('has its size counted in bytes', async () => {
        await enterText('Script', `//${'é'.repeat(749)}`);

        expect(screen.getByText('1.5 kB of 20 kB')).toBeOnTheScreen();
    });

    test.each([
        ['a syntax error', 'if (', /Unexpected token on line 1/],
        ['curly quotes', 'alert(“hello”)', /Replace the curly quotes/],
        ['more than 20 kB', '/'.repeat(20_001), /20 kB or less/],
    ])('with %s gets a field error', async (_description, script, expectedError) => {
        await enterText('Script', script);
        await pressButton('Done');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    });

    test('reopens on Save when it is invalid', async () => {
        await enterText('Script', 'if (');
        await pressButton('Close');

        expect(await saveDashboard()).toMatchObject({ injectScript: null });
        expect(screen.getByLabelText('Script')).toHaveDisplayValue('if (');
    });
});
