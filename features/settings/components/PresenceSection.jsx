import { openSettings } from 'expo-linking';

import Banner from '../../../components/Banner';
import ChipGroup from '../../../components/ChipGroup';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { AWAY_SEC_RANGE } from '../../../constants/limits';
import useServices from '../../../hooks/useServices';
import PresenceIndicator from '../../proximity/components/PresenceIndicator';
import useCameraAccess from '../../proximity/hooks/useCameraAccess';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useProGate from '../../subscription/hooks/useProGate';
import DurationRow from './DurationRow';

const AWAY_PRESETS_SEC = [10, 30, 60];
const SENSITIVITY_OPTIONS = [
    { label: 'Low', value: 'low' },
    { label: 'Medium', value: 'medium' },
    { label: 'High', value: 'high' },
];
const SENSITIVITY_DESCRIPTIONS = {
    low: 'Notices a face within arm’s reach',
    medium: 'Notices a face a step away',
    high: 'Notices a face a few steps away',
};

export default function PresenceSection() {
    const { updateSettings } = useServices().configStore;
    const { settings } = useEffectiveConfig();
    const { isPro, badge, requirePro } = useProGate();
    const { hasFrontCamera, isProximityBlocked, enableProximity } = useCameraAccess();
    const isEnabled = settings.proximityEnabled;

    const setIsEnabled = (isOn) =>
        isOn ? enableProximity() : updateSettings({ proximityEnabled: false });

    return (
        <Section label="Presence">
            {isPro && hasFrontCamera && isProximityBlocked && (
                <Banner
                    icon="camera-off"
                    message="Duskpanel isn’t allowed to use the camera, so it can’t wake when someone is near. Allow it, then turn this on again."
                    actionLabel="Open system settings"
                    onAction={openSettings}
                />
            )}
            <RowGroup>
                <SwitchRow
                    icon="smile"
                    title="Wake on approach"
                    subtitle={
                        hasFrontCamera
                            ? 'Uses the front camera. Nothing is recorded or sent.'
                            : 'This device has no front camera'
                    }
                    badge={badge}
                    isOn={isEnabled}
                    disabled={!hasFrontCamera && !isEnabled}
                    onChange={requirePro(setIsEnabled)}
                />
                {isEnabled && (
                    <Row
                        icon="radio"
                        title="Sensitivity"
                        subtitle={SENSITIVITY_DESCRIPTIONS[settings.proximitySensitivity]}
                    >
                        <ChipGroup
                            label="Sensitivity"
                            options={SENSITIVITY_OPTIONS}
                            value={settings.proximitySensitivity}
                            onChange={(proximitySensitivity) =>
                                updateSettings({ proximitySensitivity })
                            }
                        />
                        <PresenceIndicator sensitivity={settings.proximitySensitivity} />
                    </Row>
                )}
                {isEnabled && (
                    <DurationRow
                        icon="log-out"
                        title="Dim after leaving"
                        value={settings.proximityAwaySec}
                        presets={AWAY_PRESETS_SEC}
                        range={AWAY_SEC_RANGE}
                        onChange={(proximityAwaySec) => updateSettings({ proximityAwaySec })}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
