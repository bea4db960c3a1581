import { screen, within } from '@testing-library/react-native';

import { buildCycle, ENERGY, HOMELAB, KITCHEN } from '../../../../test/helpers/configFixtures';
import { getVisibleDashboardUrl } from '../../../../test/helpers/kioskDriver';
import { enterText, pressButton, renderApp } from '../../../../test/helpers/renderApp';

const THREE_DASHBOARDS = {
    dashboards: [KITCHEN, ENERGY, HOMELAB],
    cycle: buildCycle([KITCHEN, ENERGY]),
};

function openList(config = THREE_DASHBOARDS, isPro = true) {
    return renderApp({ route: '/dashboards', isPro, config });
}

const queryCard = (name) => screen.queryByRole('button', { name });

function getBadgeLabels(name) {
    const badges = within(queryCard(name)).queryAllByText(/^(Active|In cycle|Locked|Sign in)$/);
    return badges.map((badge) => badge.props.children);
}

async function runAction(name, actionLabel) {
    await pressButton(name);
    await pressButton(actionLabel, within(screen.getByLabelText(`Actions for ${name}`)));
}

async function deleteDashboard(name) {
    await runAction(name, 'Delete');
    await pressButton('Delete dashboard');
}

describe('cards', () => {
    test('show the host without the path', async () => {
        await openList();

        expect(within(queryCard('Energy')).getByText('grafana.local:3000')).toBeOnTheScreen();
    });

    test('mark the active dashboard and those in the cycle', async () => {
        await openList();

        expect(['Kitchen', 'Energy', 'Homelab'].map(getBadgeLabels)).toEqual([
            ['Active', 'In cycle'],
            ['In cycle'],
            [],
        ]);
    });

    test.each([
        ['credentialRef', 'Sign in', '/home-server'],
        ['basicLoginRef', 'Enter login', '/dashboard-editor'],
    ])('offer to repair a %s that the keychain lacks', async (field, actionLabel, pathname) => {
        const app = await openList({ dashboards: [ENERGY, { ...KITCHEN, [field]: 'missing' }] });
        expect(getBadgeLabels('Kitchen')).toEqual(['Sign in']);

        await runAction('Kitchen', actionLabel);

        expect(app.getPathname()).toBe(pathname);
    });
});

describe('actions', () => {
    test('Set active stores the choice and moves the badge', async () => {
        const app = await openList();

        await runAction('Homelab', 'Set active');

        expect(app.readStoredConfig().settings.activeDashboardId).toBe('homelab');
        expect(getBadgeLabels('Homelab')).toEqual(['Active']);
    });

    test('Show opens the Kiosk on that dashboard, also during a cycle', async () => {
        await openList({ ...THREE_DASHBOARDS, cycle: buildCycle([ENERGY, KITCHEN]) });

        await pressButton('Show: Kitchen');

        expect(getVisibleDashboardUrl()).toBe(KITCHEN.url);
    });

    test('an edit appears in the list after Save', async () => {
        await openList();

        await runAction('Energy', 'Edit');
        await enterText('Name', 'Solar');
        await pressButton('Save');

        expect(queryCard('Solar')).toBeOnTheScreen();
        expect(queryCard('Energy')).toBeNull();
    });

    test('a dashboard added through the template grid appears in the list, inactive', async () => {
        await openList();

        await pressButton('Add dashboard');
        await pressButton('Glance');
        await enterText('Address', 'glance.local');
        await pressButton('Save');

        expect(within(queryCard('Glance')).getByText('glance.local:8080')).toBeOnTheScreen();
        expect(getBadgeLabels('Glance')).toEqual([]);
    });

    test('the empty state leads to the template grid', async () => {
        const app = await openList({ dashboards: [] }, false);
        expect(screen.getByText('No dashboards yet')).toBeOnTheScreen();

        await pressButton('Add dashboard');

        expect(app.getPathname()).toBe('/add-dashboard');
    });
});

describe('deleting', () => {
    test('does nothing when the confirmation is cancelled', async () => {
        const app = await openList();

        await runAction('Energy', 'Delete');
        await pressButton('Cancel');

        expect(app.readStoredConfig().dashboards).toHaveLength(3);
    });

    test('the active dashboard activates another', async () => {
        await openList();

        await deleteDashboard('Kitchen');

        expect(queryCard('Kitchen')).toBeNull();
        expect(getBadgeLabels('Energy')).toContain('Active');
    });

    test('the last dashboard returns to Onboarding', async () => {
        await openList({ dashboards: [KITCHEN] });

        await deleteDashboard('Kitchen');

        expect(screen.getByRole('button', { name: 'Custom URL' })).toBeOnTheScreen();
    });

    test('keeps the dashboard when the write fails', async () => {
        const app = await openList({ dashboards: [KITCHEN] });
        jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

        await deleteDashboard('Kitchen');

        expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
        expect(queryCard('Kitchen')).toBeOnTheScreen();
    });
});

describe('after a lapse', () => {
    test('every dashboard but the active one is locked', async () => {
        await openList(THREE_DASHBOARDS, false);

        expect(['Kitchen', 'Energy', 'Homelab'].map(getBadgeLabels)).toEqual([
            ['Active'],
            ['Locked'],
            ['Locked'],
        ]);
    });

    test('a locked dashboard offers only Upgrade and Delete', async () => {
        await openList(THREE_DASHBOARDS, false);

        await pressButton('Energy');

        const actions = within(screen.getByLabelText('Actions for Energy')).getAllByRole('button');
        expect(actions.map((action) => action.props.accessibilityLabel)).toEqual([
            'Unlock with Pro',
            'Delete',
        ]);
    });

    test('a locked dashboard can be deleted', async () => {
        const app = await openList(THREE_DASHBOARDS, false);

        await deleteDashboard('Energy');

        expect(app.readStoredConfig().dashboards).toMatchObject([KITCHEN, HOMELAB]);
    });
});
