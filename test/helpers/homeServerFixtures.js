import { getCredentialKey } from '../../features/home-server/services/credentialStorage';
import { getCredentialRef } from '../../features/home-server/utils/credentialRef';
import { KITCHEN } from './configFixtures';

export const INSTALLATION_ID = 'test-installation';

export const HOME_SERVER_URL = new URL(KITCHEN.url).origin;

/** Matches every access and refresh token that the fake home server issues. */
export const TOKEN_PATTERN = /(access|refresh)-[\da-f]{32}/;

/** Builds a dashboard that is linked to the credential of `serverUrl`. */
export function buildHomeDashboard({ serverUrl = HOME_SERVER_URL, path = '/', ...fields } = {}) {
    return {
        ...KITCHEN,
        url: serverUrl + path,
        credentialRef: getCredentialRef(serverUrl),
        ...fields,
    };
}

/** Builds the mDNS service of a server at `serverUrl`. */
export function buildHomeService(name, serverUrl) {
    const { hostname, port } = new URL(serverUrl);
    const txt = { location_name: name, uuid: `uuid-${name}`, internal_url: serverUrl };
    return { name, host: hostname, port: Number(port), addresses: [], txt };
}

/** Returns a credential that `homeServer` accepts, as if the owner had signed in. */
export function issueCredential(homeServer, lifetimeSec) {
    const clientId = `${homeServer.url}/duskpanel`;
    const tokens = homeServer.issueTokenPair(clientId, lifetimeSec);
    return {
        ref: getCredentialRef(homeServer.url),
        serverUrl: homeServer.url,
        clientId,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
        expiresAt: Date.now() + tokens.expires_in * 1000,
    };
}

/** Puts `credential` in the fake keychain of `services`, before the app starts. */
export function storeCredential({ storage, secureStorage }, credential) {
    storage.items.set('duskpanel.installationId', JSON.stringify(INSTALLATION_ID));
    const key = `${INSTALLATION_ID}.${getCredentialKey(credential.serverUrl)}`;
    secureStorage.items.set(key, JSON.stringify(credential));
}

export function readStoredCredentials({ secureStorage }) {
    return [...secureStorage.items]
        .filter(([key]) => key.includes('homeCredential'))
        .map(([, storedText]) => JSON.parse(storedText));
}
