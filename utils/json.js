/** Returns the value of `jsonText` as `schema` parses it, or null when either step fails. */
export function parseJson(jsonText, schema) {
    try {
        return schema.parse(JSON.parse(jsonText));
    } catch {
        return null;
    }
}
