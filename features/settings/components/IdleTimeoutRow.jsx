import Note from '../../../components/Note';
import { IDLE_PRESETS_SEC, IDLE_SEC_RANGE } from '../../../constants/limits';
import useServices from '../../../hooks/useServices';
import { formatDuration } from '../../../utils/formatting';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import DurationRow from './DurationRow';

function describeOverride({ name, idleSecondsOverride }) {
    const duration = formatDuration(idleSecondsOverride);
    return `${name} dims after ${duration} instead. Edit that dashboard to change it.`;
}

export default function IdleTimeoutRow() {
    const { updateSettings } = useServices().configStore;
    const { dashboards, settings } = useEffectiveConfig();
    const activeDashboard = dashboards.find(({ id }) => id === settings.activeDashboardId);

    return (
        <DurationRow
            icon="clock"
            title="Dim after"
            subtitle="Time since the last touch"
            value={settings.idleSec}
            presets={IDLE_PRESETS_SEC}
            range={IDLE_SEC_RANGE}
            onChange={(idleSec) => updateSettings({ idleSec })}
        >
            {activeDashboard?.idleSecondsOverride ? (
                <Note icon="info" text={describeOverride(activeDashboard)} />
            ) : null}
        </DurationRow>
    );
}
