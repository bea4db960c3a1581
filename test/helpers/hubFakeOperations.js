import * as fixtures from './hubFixtures';

const { OWNER_LOGIN, PAIRING, SAMPLE_TIME, SESSION, VALID_CODE } = fixtures;

const isValidCode = (code) => code.replace('-', '') === VALID_CODE.replace('-', '');
const omitItem = (items, id) => items.filter((item) => String(item.id) !== id);

function getPage(allItems, { panelId, cursor = Infinity, limit = 30 }) {
    const remainingItems = allItems
        .filter((item) => item.id < Number(cursor) && (!panelId || item.panelId === panelId))
        .sort((first, second) => second.id - first.id);
    const items = remainingItems.slice(0, Number(limit));
    return { items, nextCursor: remainingItems.length > items.length ? items.at(-1).id : null };
}

/** Handlers by operation name. Each returns a response body, or `{ errorCode }` to refuse. */
export function createFakeOperations(state) {
    const checkPassword = ({ body }) =>
        body.currentPassword === state.password ? undefined : { errorCode: 'wrong_password' };
    const getIdentity = () => ({ id: fixtures.PAIRED_PANEL_ID, name: state.ownPanelName });
    const acceptRequest = () => undefined;

    return {
        'GET /api/v1/health': () => ({
            service: 'duskpanel-hub',
            apiVersion: 1,
            isMailConfigured: true,
        }),

        'POST /api/v1/session': ({ body }) =>
            body.email === OWNER_LOGIN.email && body.password === state.password
                ? { token: SESSION.token, account: { email: body.email, createdAt: SAMPLE_TIME } }
                : { errorCode: 'invalid_credentials' },
        'DELETE /api/v1/session': () => void state.revokedTokens.add(SESSION.token),
        'PUT /api/v1/account/password': checkPassword,
        'POST /api/v1/account/deletion': checkPassword,
        'POST /api/v1/password-reset/code': acceptRequest,
        'POST /api/v1/password-reset': ({ body }) => {
            if (!isValidCode(body.code)) return { errorCode: 'invalid_reset_code' };
            state.password = body.newPassword;
            return undefined;
        },

        'GET /api/v1/api-tokens': () => state.apiTokens,
        'POST /api/v1/api-tokens': ({ body }) => {
            const id = fixtures.buildUuid(state.apiTokens.length);
            const apiToken = { id, name: body.name, createdAt: SAMPLE_TIME, lastUsedAt: null };
            state.apiTokens.push(apiToken);
            return { token: fixtures.API_TOKEN, apiToken };
        },
        'DELETE /api/v1/api-tokens/{token_id}': ({ params }) => {
            state.apiTokens = omitItem(state.apiTokens, params.token_id);
        },

        'POST /api/v1/pairing-codes': () => ({ code: VALID_CODE, expiresInSeconds: 600 }),
        'POST /api/v1/panel': ({ body }) => {
            if (!isValidCode(body.code)) return { errorCode: 'invalid_pairing_code' };
            state.ownPanelName = body.name;
            return { token: PAIRING.token, panel: getIdentity() };
        },
        'GET /api/v1/panel': getIdentity,
        'DELETE /api/v1/panel': () => void state.revokedTokens.add(PAIRING.token),
        'POST /api/v1/panel/backups': ({ body }) => {
            state.backups.push(fixtures.buildBackup(state.backups.length + 1, getIdentity(), body));
            return state.backups.at(-1);
        },

        'GET /api/v1/panels': () => state.panels,
        'PATCH /api/v1/panels/{panel_id}': ({ params, body }) => {
            const index = state.panels.findIndex(({ id }) => id === params.panel_id);
            state.panels = state.panels.with(index, { ...state.panels[index], ...body });
            return state.panels[index];
        },
        'DELETE /api/v1/panels/{panel_id}': ({ params }) => {
            state.panels = omitItem(state.panels, params.panel_id);
        },
        'POST /api/v1/panels/{panel_id}/commands': acceptRequest,

        'GET /api/v1/backups': ({ query }) => getPage(state.backups, query),
        'GET /api/v1/backups/{backup_id}/content': ({ params }) =>
            JSON.parse(state.backups.find(({ id }) => String(id) === params.backup_id).fileText),
        'DELETE /api/v1/backups/{backup_id}': ({ params }) => {
            state.backups = omitItem(state.backups, params.backup_id);
        },
        'GET /api/v1/activity': ({ query }) => getPage(state.activity, query),
    };
}
