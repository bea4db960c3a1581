import DimmingPreviewRow from '../../../components/DimmingPreviewRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SliderRow from '../../../components/SliderRow';
import SwitchRow from '../../../components/SwitchRow';
import { NIGHT_DIM_LEVEL_RANGE } from '../../../constants/limits';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import useServices from '../../../hooks/useServices';
import { formatPercent } from '../../../utils/formatting';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useProGate from '../../subscription/hooks/useProGate';
import NightWindowField from './NightWindowField';

export default function NightSection({ draftLevel, onDraftLevelChange }) {
    const { updateSettings } = useServices().configStore;
    const { settings } = useEffectiveConfig();
    const { badge, requirePro } = useProGate();
    const { hasTwoColumns } = useLayoutMetrics();

    return (
        <Section label="Night">
            <RowGroup>
                <SwitchRow
                    icon="moon"
                    title="Night mode"
                    subtitle="Darker in quiet hours"
                    badge={badge}
                    isOn={settings.nightEnabled}
                    onChange={requirePro((nightEnabled) => updateSettings({ nightEnabled }))}
                >
                    {settings.nightEnabled && (
                        <NightWindowField
                            nightStart={settings.nightStart}
                            nightEnd={settings.nightEnd}
                            onChange={updateSettings}
                        />
                    )}
                </SwitchRow>
                {/* In one column, the Dimming section's preview has scrolled out of view. */}
                {settings.nightEnabled && !hasTwoColumns && (
                    <DimmingPreviewRow
                        dimLevel={draftLevel ?? settings.nightDimLevel}
                        overlayColor={settings.overlayColor}
                        dimmedLabel="At night"
                    />
                )}
                {settings.nightEnabled && (
                    <SliderRow
                        icon="sunset"
                        title="Night dim level"
                        value={settings.nightDimLevel}
                        range={NIGHT_DIM_LEVEL_RANGE}
                        step={0.01}
                        formatValue={formatPercent}
                        onDraftChange={onDraftLevelChange}
                        onSave={(nightDimLevel) => updateSettings({ nightDimLevel })}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
