import { use } from 'react';
import { useStore } from 'zustand';

import { EntitlementContext } from '../components/SubscriptionProvider';

export default function useIsPro() {
    return useStore(use(EntitlementContext), (state) => state.isPro);
}
