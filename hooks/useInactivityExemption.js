import { useEffect } from 'react';

import useServices from './useServices';

/** Keeps an untouched setup screen open while it holds unsaved input or a sign-in. */
export default function useInactivityExemption(isExempt = true) {
    const { inactivityExemptions } = useServices();
    useEffect(
        () => (isExempt ? inactivityExemptions.addExemption() : undefined),
        [inactivityExemptions, isExempt],
    );
}
