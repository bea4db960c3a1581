import { parseExpressionAt, tokTypes } from 'acorn';

import { MAX_EXPORT_FILE_BYTES } from '../constants/limits';
import { dashboardSchema } from './configSchema';
import { FIELD_LABELS } from './exportFileLabels';

export const FILE_ERRORS = {
    empty: 'The file is empty. Export the setup again.',
    unreadable:
        'The file couldn’t be opened as text. If it’s in a cloud drive, download it to this device first.',
    tooLarge: `The file is larger than ${MAX_EXPORT_FILE_BYTES / 1000} kB, the limit for a Duskpanel setup.`,
    notJson: 'The file isn’t a Duskpanel setup, or it wasn’t saved as plain UTF-8 text.',
    foreignFormat: 'The file isn’t a Duskpanel setup. Choose one made with Export in Settings.',
    newerVersion: 'The file was made by a newer Duskpanel. Update this app, then try again.',
};

const TYPE_NAMES = {
    array: 'a list in [square brackets]',
    boolean: 'true or false, without quotes',
    int: 'a whole number',
    number: 'a number, without quotes',
    object: 'a group of values in {braces}',
    string: 'text in quotes',
};

/** A zod error map. It words the issues for which the schema has no message of its own. */
export function describeRequirement(issue) {
    const unit = issue.origin === 'string' ? ' characters' : '';
    switch (issue.code) {
        case 'invalid_type':
            if (issue.input === undefined) return 'It is missing.';
            return `It must be ${TYPE_NAMES[issue.expected]}.`;
        case 'too_small':
            return `It must be at least ${issue.minimum}${unit}.`;
        case 'too_big':
            return `It must be at most ${issue.maximum}${unit}.`;
        case 'invalid_value':
            return `It must be one of: ${issue.values.join(', ')}.`;
        default:
            return issue.format === 'datetime'
                ? 'It must be a date and time such as 2026-11-02T09:00:00Z.'
                : 'Its value isn’t valid.';
    }
}

function describeLocation(path, content) {
    const [section] = path;
    const itemIndex = path.find(Number.isInteger);
    if (itemIndex === undefined) return path.length > 1 ? `the file’s ${section}` : 'the file';
    if (section === 'cycle') return `step ${itemIndex + 1} of the cycle`;

    const name = dashboardSchema.shape.name.safeParse(content.dashboards[itemIndex]?.name).data;
    return name ? `the dashboard “${name}”` : `dashboard ${itemIndex + 1}`;
}

/** Names the field of a zod `issue` by its label, and by its key for whoever edits the file. */
export function describeFieldIssue({ path, message }, content) {
    const key = path.at(-1);
    const location = describeLocation(path, content);
    return Number.isInteger(key)
        ? `Check ${location}. ${message}`
        : `Check “${FIELD_LABELS[key]}” (${key}) in ${location}. ${message}`;
}

// Hermes reports no position for a JSON error. An ES3 literal has nearly the same grammar, except
// that it allows comments and unquoted words.
function findSyntaxErrorLine(fileText) {
    const comments = [];
    const tokens = [];
    try {
        const options = { ecmaVersion: 3, locations: true, onComment: comments, onToken: tokens };
        parseExpressionAt(fileText, 0, options);
    } catch (error) {
        return error.loc?.line;
    }
    return (comments[0] ?? tokens.find(({ type }) => type === tokTypes.name))?.loc.start.line;
}

export function describeSyntaxError(fileText) {
    const line = findSyntaxErrorLine(fileText);
    const position = line ? ` near line ${line}` : '';
    return `The file is damaged or cut short${position}. If it was edited, check its commas, quotes and brackets, and remove any comments.`;
}
