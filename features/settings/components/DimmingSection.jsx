import { useState } from 'react';

import DimmingPreviewRow from '../../../components/DimmingPreviewRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SliderRow from '../../../components/SliderRow';
import { DIM_LEVEL_RANGE, FADE_MS_RANGE } from '../../../constants/limits';
import useServices from '../../../hooks/useServices';
import { formatFade, formatPercent } from '../../../utils/formatting';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import IdleTimeoutRow from './IdleTimeoutRow';
import TintRow from './TintRow';

/** `draftNightLevel` is previewed instead of the dim level while its slider is being dragged. */
export default function DimmingSection({ draftNightLevel }) {
    const { updateSettings } = useServices().configStore;
    const { settings } = useEffectiveConfig();
    const [draftDimLevel, setDraftDimLevel] = useState(null);
    const [draftFadeMs, setDraftFadeMs] = useState(null);

    return (
        <Section label="Dimming">
            <RowGroup>
                <DimmingPreviewRow
                    dimLevel={draftNightLevel ?? draftDimLevel ?? settings.dimLevel}
                    overlayColor={settings.overlayColor}
                    fadeMs={draftFadeMs ?? settings.fadeMs}
                    dimmedLabel={draftNightLevel === null ? undefined : 'At night'}
                />
                <SliderRow
                    icon="sunset"
                    title="Dim level"
                    value={settings.dimLevel}
                    range={DIM_LEVEL_RANGE}
                    step={0.05}
                    formatValue={formatPercent}
                    onDraftChange={setDraftDimLevel}
                    onSave={(dimLevel) => updateSettings({ dimLevel })}
                />
                <IdleTimeoutRow />
                <SliderRow
                    icon="wind"
                    title="Fade"
                    value={settings.fadeMs}
                    range={FADE_MS_RANGE}
                    step={100}
                    formatValue={formatFade}
                    onDraftChange={setDraftFadeMs}
                    onSave={(fadeMs) => updateSettings({ fadeMs })}
                />
                <TintRow />
            </RowGroup>
        </Section>
    );
}
