import { useRouter } from 'expo-router';

import Row from '../../../../components/Row';

export default function ReplacePanelRow() {
    const router = useRouter();
    return (
        <Row
            icon="download-cloud"
            title="Replace a panel"
            subtitle="Restore a backup onto this device"
            onPress={() => router.push('/hub-backups')}
        />
    );
}
