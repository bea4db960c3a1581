import Constants from 'expo-constants';
import { useEffect } from 'react';

import useServices from '../../../hooks/useServices';
import useKioskStore from '../../kiosk/hooks/useKioskStore';
import useIsPro from '../../subscription/hooks/useIsPro';
import { startBackupUploader } from '../services/backupUploader';
import { startPanelConnection } from '../services/panelConnection';
import useHub from './useHub';
import useHubState from './useHubState';

const appVersion = Constants.expoConfig?.version ?? 'unknown';

/** Runs the panel's connection and backups for as long as this device is paired. */
export default function usePanelConnection() {
    const services = useServices();
    const kioskStore = useKioskStore();
    const isPro = useIsPro();
    const { hubStore } = useHub();
    const token = useHubState((state) => state.pairing?.token);
    const isBackupEnabled = useHubState((state) => state.pairing?.isBackupEnabled);

    useEffect(() => {
        if (!token) return undefined;
        return startPanelConnection({ hubStore, kioskStore, services, isPro, appVersion });
    }, [token, hubStore, kioskStore, services, isPro]);

    useEffect(() => {
        if (!token || !isBackupEnabled) return undefined;
        return startBackupUploader({ hubStore, services });
    }, [token, isBackupEnabled, hubStore, services]);
}
