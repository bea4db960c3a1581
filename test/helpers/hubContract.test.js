import { assertSocketMessage, parseRequest } from './hubContract';
import { HUB_URL } from './hubFixtures';

test.each([
    ['an unknown path', 'GET', '/api/v1/devices', '', /is not in openapi.json/],
    ['an unknown method', 'PUT', '/api/v1/panels', '', /is not in openapi.json/],
    ['an unknown query parameter', 'GET', '/api/v1/activity?page=2', '', /no query parameter page/],
    ['an invalid body', 'POST', '/api/v1/api-tokens', '{"label":"A"}', /does not match/],
])('parseRequest rejects %s', (_description, method, path, bodyText, expectedError) => {
    expect(() => parseRequest({ method, url: HUB_URL + path, bodyText })).toThrow(expectedError);
});

test('assertSocketMessage rejects an invalid payload', () => {
    const message = { namespace: '/panel', eventName: 'status', part: 'payload', value: {} };
    expect(() => assertSocketMessage(message)).toThrow(/does not match/);
});
