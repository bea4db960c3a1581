import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SliderRow from '../../../components/SliderRow';
import SwitchRow from '../../../components/SwitchRow';
import { BRIGHTNESS_RANGE } from '../../../constants/limits';
import useConfig from '../../../hooks/useConfig';
import useServices from '../../../hooks/useServices';
import { formatPercent } from '../../../utils/formatting';

export default function ScreenSection() {
    const { updateSettings } = useServices().configStore;
    const { settings } = useConfig();

    return (
        <Section label="Screen">
            <RowGroup>
                <SwitchRow
                    icon="coffee"
                    title="Keep awake"
                    subtitle="While the panel shows"
                    isOn={settings.keepAwake}
                    onChange={(keepAwake) => updateSettings({ keepAwake })}
                />
                <SwitchRow
                    icon="sun"
                    title="Set brightness"
                    subtitle="Only inside Duskpanel"
                    isOn={settings.managedBrightness}
                    onChange={(managedBrightness) => updateSettings({ managedBrightness })}
                />
                {settings.managedBrightness && (
                    <SliderRow
                        icon="sunrise"
                        title="Brightness"
                        value={settings.brightness}
                        range={BRIGHTNESS_RANGE}
                        step={0.05}
                        formatValue={formatPercent}
                        onSave={(brightness) => updateSettings({ brightness })}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
