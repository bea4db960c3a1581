import { z } from 'zod';

import openApi from '../../server/openapi.json';

// zod resolves references only under `$defs`.
const moveReferences = (value) =>
    JSON.parse(JSON.stringify(value).replaceAll('#/components/schemas/', '#/$defs/'));
const $defs = moveReferences(openApi.components.schemas);

function assertMatchesSchema(value, jsonSchema, subject) {
    const { error } = z.fromJSONSchema({ ...moveReferences(jsonSchema), $defs }).safeParse(value);
    if (error) throw new Error(`${subject} does not match openapi.json: ${z.prettifyError(error)}`);
}

function findOperation(method, pathname) {
    for (const [path, pathItem] of Object.entries(openApi.paths)) {
        const match = new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
        const operation = pathItem[method.toLowerCase()];
        if (match && operation) {
            return { name: `${method} ${path}`, operation, params: match.groups };
        }
    }
    throw new Error(`${method} ${pathname} is not in openapi.json.`);
}

/** Throws unless the request is in the contract. Returns its operation name and parsed parts. */
export function parseRequest({ method, url, bodyText }) {
    const { pathname, searchParams } = new URL(url);
    const { name, operation, params } = findOperation(method, pathname);

    const query = Object.fromEntries(searchParams);
    const parameterNames = (operation.parameters ?? []).map((parameter) => parameter.name);
    const unknownName = Object.keys(query).find((key) => !parameterNames.includes(key));
    if (unknownName) throw new Error(`${name} has no query parameter ${unknownName}.`);

    const body = bodyText ? JSON.parse(bodyText) : undefined;
    const bodySchema = operation.requestBody?.content['application/json'].schema;
    if (bodySchema) assertMatchesSchema(body, bodySchema, `The body of ${name}`);

    const [successStatus, { content }] = Object.entries(operation.responses)[0];
    return {
        name,
        params,
        query,
        body,
        tokenKinds: (operation.security ?? []).flatMap(Object.keys),
        successStatus: Number(successStatus),
        errorStatuses: operation['x-error-codes'],
        assertResponseBody(responseBody) {
            if (!content) return;
            assertMatchesSchema(
                responseBody,
                content['application/json'].schema,
                `The response of ${name}`,
            );
        },
    };
}

/** Throws unless `value` is a valid `part` (payload or acknowledgement) of a socket event. */
export function assertSocketMessage({ namespace, eventName, part, value }) {
    const { clientEvents, serverEvents } = openApi['x-socketio'][namespace];
    const event = clientEvents[eventName] ?? serverEvents[eventName];
    if (!event) throw new Error(`${namespace} has no event ${eventName} in openapi.json.`);
    assertMatchesSchema(value, event[part], `The ${part} of ${eventName}`);
}
