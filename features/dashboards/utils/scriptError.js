import { dashboardSchema } from '../../../utils/configSchema';
import { findScriptSyntaxError } from '../../../utils/scriptSyntax';

const CURLY_QUOTE_PATTERN = /[‘’‚“”„]/;
const CURLY_QUOTE_ADVICE = 'Replace the curly quotes with straight ones by retyping them here.';

/** Returns why `script` is too large or cannot run, as text for the user, or null. */
export function findScriptError(script) {
    const schemaIssue = dashboardSchema.shape.injectScript.safeParse(script).error?.issues[0];
    if (schemaIssue) return schemaIssue.message;

    const syntaxError = findScriptSyntaxError(script);
    if (!syntaxError) return null;
    return CURLY_QUOTE_PATTERN.test(script)
        ? `${syntaxError}. ${CURLY_QUOTE_ADVICE}`
        : `${syntaxError}.`;
}
