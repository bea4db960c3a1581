import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildCycle, ENERGY, GREENHOUSE } from './helpers/configFixtures';
import { renderHubApp } from './helpers/hubDriver';
import { KITCHEN_PANEL, SESSION } from './helpers/hubFixtures';
import { createTestServices } from './helpers/renderApp';

const SETUP_ROUTES = readdirSync('app/(setup)', { recursive: true })
    .filter((filePath) => filePath.endsWith('.jsx') && !filePath.endsWith('_layout.jsx'))
    .map((filePath) => `/${path.basename(filePath, '.jsx')}`);

const FULL_CONFIG = {
    dashboards: [ENERGY, GREENHOUSE],
    cycle: buildCycle([ENERGY, GREENHOUSE]),
    settings: { managedBrightness: true, nightEnabled: true, proximityEnabled: true },
};

const RENDERERS_BY_STATE = {
    'a new installation': (route) => renderHubApp({ route }),
    'every feature in use': (route) =>
        renderHubApp({
            route: `${route}?panelId=${KITCHEN_PANEL.id}`,
            config: FULL_CONFIG,
            session: SESSION,
            services: createTestServices({ isPro: true, camera: { permission: 'granted' } }),
        }),
};

function isControl({ type, props }) {
    return type === 'TextInput' || Boolean(props.onClick || props.onAccessibilityAction);
}

function describeControl({ type, props }) {
    return {
        role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
        label: props['aria-label'] ?? props.accessibilityLabel,
    };
}

describe.each(Object.keys(RENDERERS_BY_STATE))('with %s', (stateName) => {
    test.each(['/', ...SETUP_ROUTES])(
        'every control of %s has a role and a label',
        async (route) => {
            await RENDERERS_BY_STATE[stateName](route);

            const controls = screen.container.queryAll(isControl).map(describeControl);

            expect(controls).not.toHaveLength(0);
            expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
        },
    );
});
