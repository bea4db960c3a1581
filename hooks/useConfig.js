import { useStore } from 'zustand';

import useServices from './useServices';

/** Returns the saved configuration, before the subscription tier is applied. */
export default function useConfig() {
    return useStore(useServices().configStore, (state) => state.config);
}
