import { useRouter } from 'expo-router';

import Row from '../../../../components/Row';
import useTimeFormat from '../../../../hooks/useTimeFormat';
import { QUERY_KEYS } from '../../constants';
import usePagedOwnerQuery from '../../hooks/usePagedOwnerQuery';
import QueryRows from '../QueryRows';

const EMPTY_ROW = {
    icon: 'upload-cloud',
    title: 'No backups yet',
    subtitle: 'On the panel, open the Hub tab and turn on “Back up to the hub”',
};

/**
 * The backups that match the API's `filter`, each leading to its review.
 * `describeBackup(backup, timeText)` returns a row's props.
 */
export default function BackupRows({ filter, firstPageSize, describeBackup }) {
    const router = useRouter();
    const { formatDateTime } = useTimeFormat();
    const query = usePagedOwnerQuery(
        [...QUERY_KEYS.backups, filter],
        (ownerApi, page) => ownerApi.listBackups({ ...filter, ...page }),
        firstPageSize,
    );

    function openBackup({ id, panelId }) {
        router.push({ pathname: '/hub-restore', params: { backupId: id, panelId } });
    }

    const renderRow = (backup) => (
        <Row
            key={backup.id}
            {...describeBackup(backup, formatDateTime(backup.createdAt))}
            onPress={() => openBackup(backup)}
        />
    );

    return <QueryRows query={query} subject="backups" emptyRow={EMPTY_ROW} renderRow={renderRow} />;
}
