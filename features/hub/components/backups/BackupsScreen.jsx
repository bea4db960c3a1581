import { useState } from 'react';

import ChipGroup from '../../../../components/ChipGroup';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import StepScreen from '../StepScreen';
import BackupContentsNote from './BackupContentsNote';
import BackupRows from './BackupRows';

const SCOPE_OPTIONS = [
    { label: 'Newest', value: true },
    { label: 'All backups', value: false },
];

export default function BackupsScreen() {
    const [latestOnly, setLatestOnly] = useState(true);
    const { data: panels = [] } = usePanelsQuery();

    function describeBackup({ panelId, panelName, isPanelPaired }, timeText) {
        const panel = panels.find(({ id }) => id === panelId);
        const row = { icon: 'tablet', title: panel?.name ?? panelName, subtitle: timeText };
        if (!isPanelPaired) return { ...row, icon: 'archive', subtitle: `${timeText} · Unpaired` };
        if (panel?.isOnline !== false) return row;
        return { ...row, icon: 'wifi-off', tone: 'warning', subtitle: `${timeText} · Now offline` };
    }

    return (
        <StepScreen
            title="Replace a panel"
            icon="download-cloud"
            headline="Choose a backup"
            introduction="This device gets that panel’s dashboards and settings. You’ll see what changes first."
        >
            <ChipGroup
                label="Backups to list"
                options={SCOPE_OPTIONS}
                value={latestOnly}
                onChange={setLatestOnly}
            />
            <BackupRows filter={{ latestOnly }} describeBackup={describeBackup} />
            <BackupContentsNote />
        </StepScreen>
    );
}
