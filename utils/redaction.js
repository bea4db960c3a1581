const URL_PATTERN = /\b(?:https?|wss?):\/\/(?:[^\s/?#]*@)?([^\s?#]*)\S*/gi;
const RELATIVE_QUERY_PATTERN = /\?[\w.%-]+=\S*/g;
const JSON_WEB_TOKEN_PATTERN = /\beyJ[\w-]+\.[\w-]+\.[\w-]*/g;

/** Reduces each URL in `text` to its host and path, and removes access tokens. */
export function redactSecrets(text) {
    return text
        .replace(URL_PATTERN, '$1')
        .replace(RELATIVE_QUERY_PATTERN, '')
        .replace(JSON_WEB_TOKEN_PATTERN, '[token]');
}
