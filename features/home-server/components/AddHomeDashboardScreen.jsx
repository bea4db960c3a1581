import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import Screen from '../../../components/Screen';
import useConfig from '../../../hooks/useConfig';
import RestrictionMessage from '../../subscription/components/RestrictionMessage';
import useDashboardLimit from '../../subscription/hooks/useDashboardLimit';
import useCredentialStore from '../hooks/useCredentialStore';
import useSaveHomeDashboard from '../hooks/useSaveHomeDashboard';
import DashboardPickerScreen from './DashboardPickerScreen';
import ServerPickerScreen from './ServerPickerScreen';

export default function AddHomeDashboardScreen() {
    const credentialStore = useCredentialStore();
    const { isAtLimit } = useDashboardLimit();
    const [serverUrl, setServerUrl] = useState(null);
    // With one id per screen, a repeated submit cannot add a second dashboard.
    const [dashboardId] = useState(() => randomUUID());
    const isSaved = useConfig().dashboards.some(({ id }) => id === dashboardId);
    const saveDashboard = useSaveHomeDashboard(dashboardId, serverUrl);

    // Leaving the picker in any way but saving revokes the sign-in that was made for it.
    useEffect(() => {
        if (serverUrl === null) return undefined;
        return () => credentialStore.signOutIfUnused(serverUrl);
    }, [credentialStore, serverUrl]);

    if (isAtLimit && !isSaved) {
        return (
            <Screen title="Home Assistant">
                <RestrictionMessage restriction="limit" />
            </Screen>
        );
    }
    if (serverUrl === null) return <ServerPickerScreen onSignedIn={setServerUrl} />;
    return (
        <DashboardPickerScreen
            serverUrl={serverUrl}
            onSave={saveDashboard}
            onBack={() => setServerUrl(null)}
        />
    );
}
