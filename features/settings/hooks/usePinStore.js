import { createContext, use } from 'react';

export const PinStoreContext = createContext(null);

export default function usePinStore() {
    return use(PinStoreContext);
}
