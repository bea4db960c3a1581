import { use } from 'react';
import { useStore } from 'zustand';

import { CameraAccessContext } from '../components/CameraProvider';

export default function useCameraAccess() {
    const store = use(CameraAccessContext);
    return {
        permission: useStore(store, (state) => state.permission),
        hasFrontCamera: useStore(store, (state) => state.hasFrontCamera),
        isProximityBlocked: useStore(store, (state) => state.isProximityBlocked),
        enableProximity: store.enableProximity,
        refreshAccess: store.refreshAccess,
    };
}
