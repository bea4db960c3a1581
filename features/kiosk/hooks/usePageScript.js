import { useEffect, useMemo } from 'react';

import useServices from '../../../hooks/useServices';
import { findScriptSyntaxError } from '../../../utils/scriptSyntax';

/** Returns the dashboard's script when it can be injected, and logs a syntax error otherwise. */
export default function usePageScript({ injectScript, name }) {
    const { debugLog } = useServices();
    const syntaxError = useMemo(
        () => injectScript && findScriptSyntaxError(injectScript),
        [injectScript],
    );

    useEffect(() => {
        if (syntaxError) debugLog.logError(name, `Page script: SyntaxError: ${syntaxError}`);
    }, [debugLog, name, syntaxError]);

    return syntaxError ? null : injectScript;
}
