import { useState } from 'react';

import Columns from '../../../components/Columns';
import Screen from '../../../components/Screen';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import AccessSection from './AccessSection';
import DimmingSection from './DimmingSection';
import DimmingSuspendedBanner from './DimmingSuspendedBanner';
import MaintenanceSection from './MaintenanceSection';
import NightSection from './NightSection';
import PresenceSection from './PresenceSection';
import ScreenSection from './ScreenSection';
import SubscriptionSection from './SubscriptionSection';

export default function SettingsScreen() {
    const { hasTwoColumns } = useLayoutMetrics();
    const [draftNightLevel, setDraftNightLevel] = useState(null);

    return (
        <Screen kind="tab" title="Settings">
            <DimmingSuspendedBanner />
            <Columns
                start={
                    <>
                        <DimmingSection draftNightLevel={draftNightLevel} />
                        {hasTwoColumns && <SubscriptionSection />}
                    </>
                }
                end={
                    <>
                        <ScreenSection />
                        <NightSection
                            draftLevel={draftNightLevel}
                            onDraftLevelChange={setDraftNightLevel}
                        />
                        <PresenceSection />
                        <AccessSection />
                        <MaintenanceSection />
                        {!hasTwoColumns && <SubscriptionSection />}
                    </>
                }
            />
        </Screen>
    );
}
