import { getUrlHost } from '../../../utils/httpUrl';

const MESSAGES_BY_CODE = {
    banned: 'Home Assistant has blocked this device after failed logins. Remove its address from ip_bans.yaml, then restart Home Assistant.',
    invalidCallback: 'The answer didn’t belong to this sign-in, so it was ignored. Sign in again.',
    keychain: 'Couldn’t use this device’s keychain. Try again, or restart the device.',
    proxyMisconfigured:
        'Home Assistant doesn’t trust the reverse proxy in front of it. Add the proxy to its trusted_proxies setting.',
    refused: 'Home Assistant turned this sign-in down. Sign in again.',
    signedOut: 'This sign-in has ended. Sign in again.',
};

/** Returns what happened with `serverUrl` and what to do, in the owner's words. */
export function describeHomeServerError({ code }, serverUrl) {
    const host = getUrlHost(serverUrl);
    if (code === 'unreachable') {
        return serverUrl.startsWith('https:')
            ? `Couldn’t reach ${host}. If it’s running, a certificate that this device doesn’t trust is the likely cause. Signing in needs a trusted certificate or an http:// address.`
            : `Couldn’t reach ${host}. Check the address, and that Home Assistant is running on this network.`;
    }
    if (code === 'notHomeAssistant') {
        return `${host} answered, but it isn’t Home Assistant. Check the address and the port, which is usually 8123.`;
    }
    return (
        MESSAGES_BY_CODE[code] ??
        `${host} isn’t ready. If Home Assistant is restarting, try again in a minute.`
    );
}
