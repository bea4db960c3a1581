import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import Screen from '../../../../components/Screen';
import { QUERY_KEYS } from '../../constants';
import useOwnerQuery from '../../hooks/useOwnerQuery';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import { HubError } from '../../services/hubClient';
import QueryContent from '../QueryContent';
import BackupReviewScreen from './BackupReviewScreen';

async function fetchBackup(ownerApi, { panelId, backupId }) {
    const isPanelIdValid = z.guid().safeParse(panelId).success;
    // The hub keeps fewer backups of a panel than fit on one page.
    const page = isPanelIdValid ? await ownerApi.listBackups({ panelId }) : null;
    const backup = page?.items.find(({ id }) => String(id) === backupId);
    if (!backup) {
        throw new HubError({ code: 'not_found', message: `Unknown backupId ${backupId}.` });
    }
    return { ...backup, fileText: await ownerApi.getBackupText(backup.id) };
}

export default function RestoreScreen() {
    const { panelId, backupId } = useLocalSearchParams();
    const panelsQuery = usePanelsQuery();
    const backupQuery = useOwnerQuery(
        [...QUERY_KEYS.backupFile, { panelId, backupId }],
        (ownerApi) => fetchBackup(ownerApi, { panelId, backupId }),
    );

    const unfinishedQuery = [backupQuery, panelsQuery].find((query) => !query.data);
    if (unfinishedQuery) {
        return (
            <Screen title="Restore a backup" isWide>
                <QueryContent query={unfinishedQuery} subject="this backup" />
            </Screen>
        );
    }
    return <BackupReviewScreen backup={backupQuery.data} panels={panelsQuery.data} />;
}
