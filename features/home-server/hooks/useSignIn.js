import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import useInactivityExemption from '../../../hooks/useInactivityExemption';
import useServices from '../../../hooks/useServices';
import { findServer } from '../services/authApi';
import { createLoginRequest } from '../services/loginRequest';
import { LOG_SOURCE } from '../utils/homeServerError';
import useCredentialStore from './useCredentialStore';

async function hasValidCredential(credentialStore, serverUrl) {
    try {
        await credentialStore.getAccessToken(serverUrl, { isRefreshForced: true });
        return true;
    } catch (error) {
        // A new sign-in also replaces a keychain item that can no longer be decrypted.
        if (error.needsSignIn || error.code === 'keychain') return false;
        throw error;
    }
}

/**
 * `startSignIn(candidateUrls)` finds the server, opens its login page unless it is signed in
 * already, and calls `onSignedIn(serverUrl)`. Render LoginModal while `loginPrompt` is set.
 */
export default function useSignIn(onSignedIn) {
    const { debugLog } = useServices();
    const credentialStore = useCredentialStore();
    const [loginPrompt, setLoginPrompt] = useState(null);
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    // Two web view events can report the callback. A promise settles once, so one code is sent.
    function promptForCallbackUrl(request) {
        return new Promise((resolve, reject) => {
            const onCancel = () => resolve(null);
            setLoginPrompt({ request, onCallback: resolve, onCancel, onError: reject });
        }).finally(() => setLoginPrompt(null));
    }

    async function signIn(candidateUrls) {
        const serverUrl = await findServer(candidateUrls);
        if (!(await hasValidCredential(credentialStore, serverUrl))) {
            const request = await createLoginRequest(serverUrl);
            const callbackUrl = await promptForCallbackUrl(request);
            if (callbackUrl === null) return;
            credentialStore.addCredential(await request.exchangeCallback(callbackUrl));
        }
        if (isMountedRef.current) await onSignedIn(serverUrl);
        else credentialStore.signOutIfUnused(serverUrl);
    }

    const { error, isPending, mutate, reset, variables } = useMutation({
        mutationFn: signIn,
        onError: (signInError) => debugLog.logError(LOG_SOURCE, signInError),
    });
    useInactivityExemption(isPending);

    return {
        startSignIn: (candidateUrls) => !isPending && mutate(candidateUrls),
        attemptedUrl: variables?.[0],
        isPending,
        loginPrompt,
        error,
        clearError: () => error && reset(),
    };
}
