import { useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '../constants';
import useOwnerApi from './useOwnerApi';

/** The owner's changes to one panel. Each resolves once the panel list shows it. */
export default function usePanelActions(panelId) {
    const ownerApi = useOwnerApi();
    const queryClient = useQueryClient();
    const refetchPanels = () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.panels });
    return {
        updatePanel: (fields) => ownerApi.updatePanel(panelId, fields).then(refetchPanels),
        sendCommand: (command) => ownerApi.sendCommand(panelId, command).then(refetchPanels),
    };
}
