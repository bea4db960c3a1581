import { useRouter } from 'expo-router';
import { useState } from 'react';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ExportSheet from './ExportSheet';

export default function MaintenanceSection() {
    const router = useRouter();
    const [isExporting, setIsExporting] = useState(false);
    return (
        <Section label="Maintenance">
            <RowGroup>
                <Row
                    icon="upload"
                    title="Export setup"
                    subtitle="Save it as one file"
                    onPress={() => setIsExporting(true)}
                />
                <Row
                    icon="download"
                    title="Import setup"
                    subtitle="See what changes first"
                    onPress={() => router.navigate('/import')}
                />
                <Row
                    icon="activity"
                    title="Diagnostics"
                    subtitle="Page status and recent events"
                    onPress={() => router.navigate('/diagnostics')}
                />
            </RowGroup>
            {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
        </Section>
    );
}
