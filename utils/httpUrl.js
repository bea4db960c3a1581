import punycode from 'punycode/punycode.js';

import { MAX_URL_LENGTH } from '../constants/limits';
import { getByteLength } from './byteLength';
import { isLocalNetworkHost } from './localNetwork';

const URL_PATTERN =
    /^(?:([a-z][a-z\d+.-]*):\/\/|\/\/)?(?:([^/?#\\]*)@)?(\[[^\]]*\]|[^/?#:]*)([^/?#]*)(.*)$/is;
// `data:8080` is a host with a port, while `data:text/html` is a scheme.
const OPAQUE_SCHEME_PATTERN =
    /^(about|blob|data|file|intent|javascript|mailto|sms|tel):(?!\d{1,5}([/?#]|$))/i;
const MISTYPED_SCHEME_PATTERN = /^https?(:(?!\/\/)|;?\/\/|:\/\/https?:\/\/)/i;
const HOST_NAME_PATTERN = /^[\w-]+(\.[\w-]+)*\.?$/;
// An @ that starts a path segment or sits in a query value is not the end of a login.
const PASSWORD_REST_PATTERN = /^[^=]*[^=/]@/;
// Chat and mail apps add these invisible characters to copied links.
const FORMATTING_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060]/g;

const ERRORS = {
    empty: 'Enter an address.',
    tooLong: `This address is too long. The limit is ${MAX_URL_LENGTH} characters.`,
    scheme: 'Only addresses that start with http:// or https:// work here.',
    mistypedScheme: 'Start the address with exactly http:// or https://.',
    missingHost: 'Add a host name or IP address, such as nas.local.',
    login: 'A password with / ? or # can’t be part of the address. Enter it under Page login.',
    space: 'Remove the space from the address.',
    host: 'The host name has a dot or symbol that doesn’t belong there.',
    ipv4: 'An IP address has four numbers from 0 to 255, such as 192.168.1.20.',
    ipv6: 'Write an IPv6 address in full and in brackets, such as [fd00::20]:3000.',
    doubleColon: 'Use one colon before the port number.',
    port: 'The port must be a number from 1 to 65535.',
};

function parsePort(portText) {
    if (portText === '') return { portSuffix: '' };
    if (/^:{2,}\d+$/.test(portText)) return { error: ERRORS.doubleColon };

    const port = /^:\d+$/.test(portText) ? Number(portText.slice(1)) : 0;
    return port >= 1 && port <= 65535 ? { portSuffix: `:${port}` } : { error: ERRORS.port };
}

// `URL` would read 192.168.1 as 192.168.0.1 and 020 as octal, which no owner means.
function parseIpv4(hostText) {
    const octets = hostText.replace(/\.$/, '').split('.');
    const isValid = octets.length === 4 && octets.every((octet) => octet && Number(octet) <= 255);
    return isValid ? { hostname: octets.map(Number).join('.') } : { error: ERRORS.ipv4 };
}

function parseHostname(hostText) {
    if (hostText === '') return { error: ERRORS.missingHost };
    if (/^[\d.]+$/.test(hostText)) return parseIpv4(hostText);

    const isIpv6 = hostText.startsWith('[');
    // The phone's `URL` does not encode international names, but web views report them encoded.
    const asciiHost = punycode.toASCII(hostText.normalize('NFKC').toLowerCase());
    const isValid =
        (isIpv6 || HOST_NAME_PATTERN.test(asciiHost)) && URL.canParse(`http://${asciiHost}`);
    if (!isValid) return { error: isIpv6 ? ERRORS.ipv6 : ERRORS.host };
    return { hostname: new URL(`http://${asciiHost}`).hostname };
}

function decodeLoginPart(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        // A percent sign that starts no escape sequence is part of the value.
        return text;
    }
}

function parseBasicAuth(userInfo) {
    if (!userInfo) return null;
    const [username, ...passwordParts] = userInfo.split(':');
    return {
        username: decodeLoginPart(username),
        password: decodeLoginPart(passwordParts.join(':')),
    };
}

/**
 * Parses an address as people type or paste it.
 *
 * @param {string} urlText
 * @returns {{ url: string, basicAuth: { username: string, password: string } | null }
 *     | { error: string }} `url` never holds the login. `error` is text for the user.
 */
export function parseHttpUrl(urlText) {
    const text = urlText.replace(FORMATTING_CHARACTERS, '').trim();
    if (text === '') return { error: ERRORS.empty };
    if (text.length > MAX_URL_LENGTH) return { error: ERRORS.tooLong };
    if (OPAQUE_SCHEME_PATTERN.test(text)) return { error: ERRORS.scheme };
    if (MISTYPED_SCHEME_PATTERN.test(text)) return { error: ERRORS.mistypedScheme };

    const [, typedScheme, userInfo, hostText, portText, resource] = URL_PATTERN.exec(text);
    if (typedScheme && !/^https?$/i.test(typedScheme)) return { error: ERRORS.scheme };
    // A / ? or # in a password ends the host early, which would leave the password in the URL.
    if (!userInfo && portText && !hostText.includes('.') && PASSWORD_REST_PATTERN.test(resource)) {
        return { error: ERRORS.login };
    }
    if (/\s/.test(hostText + portText)) return { error: ERRORS.space };
    if (/^([\da-f]{4})?(:[\da-f]{0,4}){2,}$/i.test(hostText + portText)) {
        return { error: ERRORS.ipv6 };
    }

    const { hostname, error: hostError } = parseHostname(hostText);
    const { portSuffix, error: portError } = parsePort(portText);
    if (hostError || portError) return { error: hostError ?? portError };

    const scheme = typedScheme ?? (isLocalNetworkHost(hostname) ? 'http' : 'https');
    const { origin } = new URL(`${scheme}://${hostname}${portSuffix}`);
    const separator = resource.startsWith('/') ? '' : '/';
    const url = origin + separator + resource.replace(/[\0-\x1f]/g, '').replace(/\s/g, encodeURI);
    if (getByteLength(url) > MAX_URL_LENGTH) return { error: ERRORS.tooLong };
    return { url, basicAuth: parseBasicAuth(userInfo) };
}

/** Returns the origin of an http(s) URL, and null for any other text that a web view reports. */
export function getUrlOrigin(url) {
    return /^https?:/i.test(url) && URL.canParse(url) ? new URL(url).origin : null;
}

/** Returns the host and port of a valid URL, as lists and error cards show it. */
export function getUrlHost(url) {
    return new URL(url).host;
}
