import { use } from 'react';

import { ServicesContext } from '../services/ServicesProvider';

export default function useServices() {
    return use(ServicesContext);
}
