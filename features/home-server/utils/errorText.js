const MESSAGES_BY_CODE = {
    banned: 'Home Assistant has blocked this device after failed logins. Remove its address from ip_bans.yaml, then restart Home Assistant.',
    invalidCallback: 'The answer didn’t belong to this sign-in, so it was ignored. Sign in again.',
    keychain: 'Couldn’t use this device’s keychain. Try again, or restart the device.',
    notHomeAssistant:
        'Something answered at this address, but it isn’t Home Assistant. Check the address and the port, which is usually 8123.',
    proxyMisconfigured:
        'Home Assistant doesn’t trust the reverse proxy in front of it. Add the proxy to its trusted_proxies setting.',
    refused: 'Home Assistant turned this sign-in down. Sign in again.',
    signedOut: 'This sign-in has ended. Go back and sign in again.',
    unavailable: 'The server isn’t ready. If Home Assistant is restarting, try again in a minute.',
    unreachable:
        'Couldn’t reach this server. Check the address, and that Home Assistant is running on this network.',
    unreachableOverTls:
        'Couldn’t reach this server. If it’s running, the likely cause is a certificate that this device doesn’t trust. Signing in needs a trusted certificate or an http:// address.',
};

/** Returns what happened and what to do, in the owner's words. */
export function describeHomeServerError({ code }) {
    return MESSAGES_BY_CODE[code] ?? 'Couldn’t sign in. Try again, or see Diagnostics in Settings.';
}
