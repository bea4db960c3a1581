import Section from '../../../../components/Section';
import BackupRows from './BackupRows';

const FIRST_PAGE_SIZE = 3;

function describeBackup(_backup, timeText) {
    return {
        icon: 'download-cloud',
        title: timeText,
        subtitle: 'Review, or restore onto this device',
    };
}

export default function PanelBackupsSection({ panelId }) {
    return (
        <Section label="Backups">
            <BackupRows
                filter={{ panelId }}
                firstPageSize={FIRST_PAGE_SIZE}
                describeBackup={describeBackup}
            />
        </Section>
    );
}
