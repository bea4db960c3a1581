import { Stack, useIsFocused } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '../../components/navigation/stackOptions';
import InactivityBoundary from '../../features/settings/components/InactivityBoundary';
import PinGuard from '../../features/settings/components/PinGuard';

export default function SetupLayout() {
    // A deep link can open the Kiosk on top of this layout. Unmounting the guard locks it again.
    if (!useIsFocused()) return null;
    return (
        <InactivityBoundary>
            <PinGuard>
                <Stack screenOptions={STACK_SCREEN_OPTIONS} />
            </PinGuard>
        </InactivityBoundary>
    );
}
