import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Closes its screen and shows the Hub tab. `Redirect` would stack a second set of tabs. */
export default function ReturnToHub() {
    const router = useRouter();
    useFocusEffect(useCallback(() => router.dismissTo('/hub'), [router]));
    return null;
}
