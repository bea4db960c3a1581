import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '../../components/navigation/stackOptions';

export default function SetupLayout() {
    return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
