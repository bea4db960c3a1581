import { createContext, use } from 'react';

export const KioskStoreContext = createContext(null);

export default function useKioskStore() {
    return use(KioskStoreContext);
}
