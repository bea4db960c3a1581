import { use } from 'react';

import { HubContext } from '../services/hubContext';

/** Returns `{ hubStore, hubActions }`. */
export default function useHub() {
    return use(HubContext);
}
