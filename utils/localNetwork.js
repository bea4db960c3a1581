const LOCAL_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa', '.localhost'];
const IPV4_PATTERN = /^(\d{1,3})\.(\d{1,3})\.\d{1,3}\.\d{1,3}$/;
// Loopback, unique-local (fc00::/7) and link-local (fe80::/10).
const LOCAL_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

function isLocalIpv4(firstOctet, secondOctet) {
    return (
        firstOctet === 10 ||
        firstOctet === 127 ||
        (firstOctet === 100 && secondOctet >= 64 && secondOctet <= 127) ||
        (firstOctet === 169 && secondOctet === 254) ||
        (firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
        (firstOctet === 192 && secondOctet === 168)
    );
}

/** @param {string} hostname As `URL` reports it, so an IPv6 address has brackets. */
export function isLocalNetworkHost(hostname) {
    const host = hostname.toLowerCase().replace(/\.$/, '');
    if (host.startsWith('[')) return LOCAL_IPV6_PATTERN.test(host);

    const ipv4Match = IPV4_PATTERN.exec(host);
    if (ipv4Match) return isLocalIpv4(Number(ipv4Match[1]), Number(ipv4Match[2]));

    const isSingleLabel = /^[^.:]+$/.test(host);
    return isSingleLabel || LOCAL_SUFFIXES.some((suffix) => host.endsWith(suffix));
}
