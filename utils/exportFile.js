import { z } from 'zod';

import { MAX_EXPORT_FILE_BYTES } from '../constants/limits';
import { getByteLength } from './byteLength';
import { configSchema, SCHEMA_VERSION } from './configSchema';
import { normalizeConfig } from './configUpdates';
import {
    describeFieldIssue,
    describeRequirement,
    describeSyntaxError,
    FILE_ERRORS,
} from './exportFileErrors';
import { parseHttpUrl } from './httpUrl';

const FORMAT_NAME = 'duskpanel-config';

// `configSchema` defaults a missing list to an empty one, which would import as "delete all".
const fileSchema = z
    .looseObject({ schemaVersion: z.int().min(1), dashboards: z.array(z.any()) })
    .pipe(configSchema);

/** Equal configurations give equal text, because parsing puts keys in the schema's order. */
export function serializeExportFile(config) {
    const envelope = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION };
    return `${JSON.stringify({ ...envelope, ...configSchema.parse(config) }, null, 2)}\n`;
}

function extractAddressLogins(fileDashboards) {
    return fileDashboards
        .map(({ id, url }) => ({ dashboardId: id, ...parseHttpUrl(url) }))
        .filter(({ basicAuth }) => basicAuth);
}

function parseFileContent(content) {
    if (content?.format !== FORMAT_NAME) return { error: FILE_ERRORS.foreignFormat };
    if (Number.isInteger(content.schemaVersion) && content.schemaVersion > SCHEMA_VERSION) {
        return { error: FILE_ERRORS.newerVersion };
    }

    const { data, error } = fileSchema.safeParse(content, { error: describeRequirement });
    if (error) return { error: describeFieldIssue(error.issues[0], content) };
    return {
        config: normalizeConfig(data),
        addressLogins: extractAddressLogins(content.dashboards),
    };
}

/**
 * @param {string} fileText
 * @returns {{ config: object, addressLogins: object[] } | { error: string }} `addressLogins` has a
 *     `{ dashboardId, url, basicAuth }` for each `user:password@` that was taken out of an address.
 *     `error` is text for the user.
 */
export function parseExportFile(fileText) {
    if (getByteLength(fileText) > MAX_EXPORT_FILE_BYTES) return { error: FILE_ERRORS.tooLarge };

    // `trim` also removes a byte-order mark.
    const jsonText = fileText.trim();
    if (jsonText === '') return { error: FILE_ERRORS.empty };

    let content;
    try {
        content = JSON.parse(jsonText);
    } catch {
        const isExportFile = jsonText.includes(FORMAT_NAME);
        return { error: isExportFile ? describeSyntaxError(fileText) : FILE_ERRORS.notJson };
    }
    return parseFileContent(content);
}
