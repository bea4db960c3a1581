import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import useInactivityExemption from './useInactivityExemption';

/**
 * Holds back navigation away from a screen while `hasChanges`. Render DiscardChangesSheet while
 * `discardPrompt` is set, and call `allowLeaving` before navigating after a save.
 */
export default function useUnsavedChanges(hasChanges) {
    const [isLeaving, setIsLeaving] = useState(false);
    const [blockedNavigation, setBlockedNavigation] = useState(null);
    const isGuarded = hasChanges && !isLeaving;
    const disablePrevention = usePreventRemove(isGuarded, setBlockedNavigation);
    useInactivityExemption(isGuarded);

    function allowLeaving() {
        setIsLeaving(true);
        setBlockedNavigation(null);
        disablePrevention();
    }

    const discardPrompt = blockedNavigation && {
        onKeep: () => setBlockedNavigation(null),
        onDiscard() {
            allowLeaving();
            blockedNavigation.repeat();
        },
    };
    return { discardPrompt, allowLeaving };
}
