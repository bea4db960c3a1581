import Banner from '../../../components/Banner';
import Columns from '../../../components/Columns';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SwitchRow from '../../../components/SwitchRow';
import { MIN_CYCLE_ENTRY_COUNT } from '../../../constants/limits';
import useConfig from '../../../hooks/useConfig';
import { formatDuration } from '../../../utils/formatting';
import useProGate from '../../subscription/hooks/useProGate';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { setCycleEnabled } from '../utils/cycleUpdates';
import CycleDashboards from './CycleDashboards';
import CycleOptions from './CycleOptions';
import CycleTimeline from './CycleTimeline';

const FREE_MESSAGE = 'Cycling is part of Duskpanel Pro.';
const LAPSED_MESSAGE = `${FREE_MESSAGE} Your cycle is kept as you left it.`;

function describeCycle(entries, isOn) {
    if (entries.length >= MIN_CYCLE_ENTRY_COUNT) {
        const cycleDurationSec = entries.reduce(
            (totalSec, entry) => totalSec + entry.durationSec,
            0,
        );
        return { subtitle: `One round takes ${formatDuration(cycleDurationSec)}` };
    }
    return isOn
        ? { subtitle: 'Not running until it has two dashboards', tone: 'warning' }
        : { subtitle: 'Show each one in turn' };
}

export default function CycleEditorScreen() {
    const { dashboards, cycle } = useConfig();
    const { isPro, badge, openUpgrade } = useProGate();
    const updateCycle = useCycleUpdate();
    const isOn = isPro && cycle.enabled;
    const entries = cycle.entries.map((entry) => ({
        ...entry,
        dashboard: dashboards.find(({ id }) => id === entry.dashboardId),
    }));

    function switchCycle(enabled) {
        updateCycle((storedCycle) => setCycleEnabled(storedCycle, enabled, dashboards));
    }

    return (
        <Screen kind="tab" title="Cycle">
            {!isPro && (
                <Banner
                    tone="accent"
                    icon="lock"
                    message={entries.length > 0 ? LAPSED_MESSAGE : FREE_MESSAGE}
                    actionLabel="See Duskpanel Pro"
                    onAction={openUpgrade}
                />
            )}
            <RowGroup>
                <SwitchRow
                    icon="repeat"
                    title="Cycle dashboards"
                    badge={badge}
                    {...describeCycle(entries, isOn)}
                    isOn={isOn}
                    onChange={switchCycle}
                >
                    {entries.length >= MIN_CYCLE_ENTRY_COUNT && <CycleTimeline entries={entries} />}
                </SwitchRow>
            </RowGroup>
            <Columns
                startFlex={1.6}
                start={<CycleDashboards dashboards={dashboards} entries={entries} />}
                end={<CycleOptions dimMode={cycle.dimMode} preload={cycle.preload} />}
            />
        </Screen>
    );
}
