import { useRouter } from 'expo-router';

import useIsPro from './useIsPro';

/**
 * What a paid control needs on either tier. `requirePro(action)` returns `action` for a subscriber,
 * and `openUpgrade` otherwise.
 */
export default function useProGate() {
    const router = useRouter();
    const isPro = useIsPro();
    const openUpgrade = () => router.navigate('/upgrade');
    return {
        isPro,
        badge: isPro ? undefined : 'Pro',
        openUpgrade,
        requirePro: (action) => (isPro ? action : openUpgrade),
    };
}
