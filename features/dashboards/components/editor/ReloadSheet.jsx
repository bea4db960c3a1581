import DurationPicker from '../../../../components/DurationPicker';
import { RELOAD_INTERVAL_SEC_RANGE } from '../../../../constants/limits';
import OptionSheet from './OptionSheet';

const PRESETS_SEC = [300, 600, 1800, 3600, 21_600, 86_400];

export default function ReloadSheet({ form, onClose }) {
    function selectInterval(reloadIntervalSec) {
        form.updateValues({ reloadIntervalSec });
        onClose();
    }

    return (
        <OptionSheet
            title="Timed reload"
            explanation="Keeps a page fresh that doesn’t update by itself. It waits while someone is using the panel."
            onClose={onClose}
        >
            <DurationPicker
                label="Timed reload"
                nullLabel="Off"
                presets={PRESETS_SEC}
                range={RELOAD_INTERVAL_SEC_RANGE}
                value={form.values.reloadIntervalSec}
                onChange={selectInterval}
            />
        </OptionSheet>
    );
}
