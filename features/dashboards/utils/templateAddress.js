import { TEMPLATES } from '../../../constants/templates';
import { parseHttpUrl } from '../../../utils/httpUrl';
import { isLocalNetworkHost } from '../../../utils/localNetwork';

// A host, with an optional login, and with no scheme, port or path.
const BARE_HOST_PATTERN = /^([^/]*@)?(\[[^\]]*\]|[^:/?#]+)\/?$/;

// The query is extended as text, because URLSearchParams would re-encode what the owner typed.
function addMissingParameters(query, parameters) {
    const typedParameters = new URLSearchParams(query);
    const missingPairs = Object.entries(parameters)
        .filter(([name]) => !typedParameters.has(name))
        .map((pair) => pair.join('='));
    if (missingPairs.length === 0) return query;
    return `?${[...query.slice(1).split('&').filter(Boolean), ...missingPairs].join('&')}`;
}

/**
 * Parses an address as `parseHttpUrl` does, and adds the template's port, path and query parameters
 * where it has none. Only a bare local host gets the port: a scheme, a path or a public name shows
 * that the address is complete, as one behind a reverse proxy is.
 */
export function parseTemplateAddress(addressText, templateId) {
    const address = parseHttpUrl(addressText);
    if (address.error) return address;

    const template = TEMPLATES[templateId];
    const { origin, hostname } = new URL(address.url);
    const [, path, query, fragment] = /^([^?#]*)([^#]*)(.*)$/.exec(
        address.url.slice(origin.length),
    );
    const needsPort =
        template.port && isLocalNetworkHost(hostname) && BARE_HOST_PATTERN.test(addressText.trim());

    // The additions can exceed the length limit, so the result is parsed again.
    const completed = parseHttpUrl(
        [
            needsPort ? `${origin}:${template.port}` : origin,
            path === '/' ? template.path : path,
            addMissingParameters(query, template.queryParameters),
            fragment,
        ].join(''),
    );
    return completed.error ? completed : { ...address, url: completed.url };
}
