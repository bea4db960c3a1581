import { useStore } from 'zustand';

import useKioskStore from './useKioskStore';

export default function useKioskState(selectValue) {
    return useStore(useKioskStore(), selectValue);
}
