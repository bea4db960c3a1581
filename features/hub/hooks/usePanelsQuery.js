import { QUERY_KEYS } from '../constants';
import useOwnerQuery from './useOwnerQuery';

export default function usePanelsQuery() {
    return useOwnerQuery(QUERY_KEYS.panels, (ownerApi) => ownerApi.listPanels());
}
