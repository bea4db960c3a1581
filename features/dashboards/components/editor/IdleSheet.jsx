import Banner from '../../../../components/Banner';
import DurationPicker from '../../../../components/DurationPicker';
import { IDLE_PRESETS_SEC, IDLE_SEC_RANGE } from '../../../../constants/limits';
import { TEMPLATES } from '../../../../constants/templates';
import { formatDuration } from '../../../../utils/formatting';
import OptionSheet from './OptionSheet';

export default function IdleSheet({ form, onClose }) {
    const { templateId, idleSecondsOverride } = form.values;
    const { name, suggestedIdleSec } = TEMPLATES[templateId];
    const hasSuggestion = suggestedIdleSec !== null && suggestedIdleSec !== idleSecondsOverride;

    function selectTimeout(timeoutSec) {
        form.updateValues({ idleSecondsOverride: timeoutSec });
        onClose();
    }

    return (
        <OptionSheet
            title="Dim after"
            explanation="How long this dashboard stays bright after the last touch."
            onClose={onClose}
        >
            <DurationPicker
                label="Dim after"
                nullLabel="Same as Settings"
                presets={IDLE_PRESETS_SEC}
                range={IDLE_SEC_RANGE}
                value={idleSecondsOverride}
                onChange={selectTimeout}
            />
            {hasSuggestion && (
                <Banner
                    tone="accent"
                    message={`${formatDuration(suggestedIdleSec)} suits most ${name} dashboards.`}
                    actionLabel={`Use ${formatDuration(suggestedIdleSec)}`}
                    onAction={() => selectTimeout(suggestedIdleSec)}
                />
            )}
        </OptionSheet>
    );
}
