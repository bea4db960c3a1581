import { act } from '@testing-library/react-native';

import { ENERGY, HOMELAB } from './configFixtures';
import { INSTALLATION_ID } from './homeServerFixtures';
import { installFakeHub } from './hubFake';
import { HUB_URL, OWNER_LOGIN, PAIRING } from './hubFixtures';
import { advanceTime, createTestServices, enterText, pressButton, renderApp } from './renderApp';

const KEYCHAIN_KEY = `${INSTALLATION_ID}.hub`;

export const PANEL_CONFIG = { dashboards: [ENERGY, HOMELAB], settings: { idleSec: 15 } };

/**
 * Renders the app with a fake hub and saved hub credentials. `hubState` is the fake's initial
 * state, and the remaining options are those of `renderApp`.
 */
export async function renderHubApp({
    hubUrl = HUB_URL,
    pairing = null,
    session = null,
    hubState,
    isPro,
    services = createTestServices({ isPro }),
    route = '/hub',
    ...renderOptions
} = {}) {
    const hub = installFakeHub(hubState);
    const keychainItems = services.secureStorage.items;
    services.storage.items.set('duskpanel.installationId', JSON.stringify(INSTALLATION_ID));
    if (hubUrl) keychainItems.set(KEYCHAIN_KEY, JSON.stringify({ hubUrl, pairing, session }));

    async function emitEvent(namespace, eventName, payload) {
        const acknowledgement = await act(() =>
            hub.getConnection(namespace).emitEvent(eventName, payload),
        );
        await advanceTime(100);
        return acknowledgement;
    }

    return {
        ...(await renderApp({ route, services, ...renderOptions })),
        hub,
        emitEvent,
        sendCommand: (command) => emitEvent('/panel', 'command', command),
        getReportedStatus: () => hub.getPayloads('status').at(-1),
        readCredentials: () => JSON.parse(keychainItems.get(KEYCHAIN_KEY) ?? 'null'),

        /** Revokes a token as the hub does: it closes the socket and refuses the next connect. */
        async revokeToken(namespace, token) {
            hub.revokedTokens.add(token);
            await act(() => hub.getConnection(namespace).disconnectClient());
            await advanceTime(1500);
        },
    };
}

export function renderPairedKiosk(options) {
    return renderHubApp({ route: '/', pairing: PAIRING, config: PANEL_CONFIG, ...options });
}

export async function submitSignInForm({ email, password } = OWNER_LOGIN) {
    await enterText('Email', email);
    await enterText('Password', password);
    await pressButton('Sign in');
}
