import Feather from '@expo/vector-icons/Feather';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import useServices from '../hooks/useServices';
import UnreadableConfigScreen from './UnreadableConfigScreen';

const FONT_FILES = {
    ...Feather.font,
    Sora_400Regular,
    Sora_500Medium,
    Sora_600SemiBold,
    Sora_700Bold,
};

preventAutoHideAsync();

/** Keeps the splash screen until fonts and configuration are read, so `children` can use both. */
export default function StartupGate({ children }) {
    const status = useStore(useServices().configStore, (state) => state.status);
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const isLoading = status === 'loading' || !(hasFonts || fontError);

    useEffect(() => {
        if (!isLoading) hideAsync();
    }, [isLoading]);

    if (isLoading) return null;
    return status === 'ready' ? children : <UnreadableConfigScreen status={status} />;
}
