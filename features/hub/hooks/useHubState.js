import { useStore } from 'zustand';

import useHub from './useHub';

export default function useHubState(selector) {
    return useStore(useHub().hubStore, selector);
}
