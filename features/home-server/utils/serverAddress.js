import { z } from 'zod';

import { TEMPLATES } from '../../../constants/templates';
import { addressSchema } from '../../../utils/configSchema';
import { getUrlOrigin, parseHttpUrl } from '../../../utils/httpUrl';

const parseOrigin = (urlText) => getUrlOrigin(parseHttpUrl(urlText).url);

/** Returns the origins to try for a typed address, which often leaves out the default port. */
function getCandidateUrls(url) {
    const { origin, port } = new URL(url);
    return port ? [origin] : [origin, `${origin}:${TEMPLATES.homeauto.port}`];
}

/** Validates the manual entry form, and outputs `{ candidateUrls }`. */
export const serverFormSchema = z
    .object({
        address: addressSchema.refine(
            (address) => !address.basicAuth,
            'Leave out the user name and password. You sign in on the next screen.',
        ),
    })
    .transform(({ address }) => ({ candidateUrls: getCandidateUrls(address.url) }));

/** Converts an mDNS service to `{ id, name, candidateUrls }`, or null if it has no valid address. */
export function parseDiscoveredServer({ name, host, port, addresses = [], txt = {} }) {
    // An advertised IPv6 address is usually link-local, and a URL cannot hold its zone.
    const hostname = addresses.find((address) => !address.includes(':')) ?? host ?? '';
    const directUrl = parseOrigin(`http://${hostname.replace(/\.$/, '')}:${port}`);
    const internalUrl = parseOrigin(txt.internal_url ?? '');
    // Android before 12 resolves no .local name, hence the fallback. It never replaces HTTPS.
    const urls = internalUrl?.startsWith('https:') ? [internalUrl] : [internalUrl, directUrl];
    const candidateUrls = [...new Set(urls.filter(Boolean))];
    if (candidateUrls.length === 0) return null;
    return { id: txt.uuid || candidateUrls[0], name: txt.location_name || name, candidateUrls };
}

/** Lists the servers to offer. One that is signed in keeps the origin of its credential. */
export function mergeServers(discoveredServers, signedInUrls) {
    const findDiscovered = (serverUrl) =>
        discoveredServers.find((server) => server.candidateUrls.includes(serverUrl));
    const signedInServers = signedInUrls.map((serverUrl) => ({
        id: serverUrl,
        name: findDiscovered(serverUrl)?.name ?? TEMPLATES.homeauto.name,
        candidateUrls: [serverUrl],
        isSignedIn: true,
    }));
    const otherServers = discoveredServers.filter(
        (server) => !server.candidateUrls.some((url) => signedInUrls.includes(url)),
    );
    return [...signedInServers, ...otherServers];
}
