import { KITCHEN } from './configFixtures';

/** Returns the text of an export file without validating `fields`, as an editor would save it. */
export function buildExportFileText(fields = {}) {
    const content = {
        format: 'duskpanel-config',
        schemaVersion: 1,
        dashboards: [KITCHEN],
        ...fields,
    };
    return JSON.stringify(content, null, 2);
}
