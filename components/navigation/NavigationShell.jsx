import { Tabs, usePathname, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import useAppNavigation from '../../hooks/useAppNavigation';
import useLayoutMetrics from '../../hooks/useLayoutMetrics';
import FloatingTabBar from './FloatingTabBar';
import SideRail from './SideRail';

const DESTINATIONS = [
    { name: 'dashboards', label: 'Dashboards', icon: 'grid' },
    { name: 'cycle', label: 'Cycle', icon: 'repeat' },
    { name: 'hub', label: 'Hub', icon: 'server' },
    { name: 'settings', label: 'Settings', icon: 'sliders' },
];

/** The four setup tabs, with a side rail or a floating tab bar to suit the window. */
export default function NavigationShell() {
    const router = useRouter();
    const pathname = usePathname();
    const { showPanel } = useAppNavigation();
    const { hasSideRail } = useLayoutMetrics();
    const tabs = DESTINATIONS.map(({ name, ...destination }) => ({
        ...destination,
        isSelected: pathname === `/${name}`,
        onPress: () => router.navigate(`/${name}`),
    }));

    return (
        <View style={styles.shell}>
            {hasSideRail && <SideRail tabs={tabs} onShowPanel={showPanel} />}
            <View style={styles.content}>
                <Tabs
                    backBehavior="none"
                    tabBar={() => null}
                    screenOptions={{ headerShown: false, sceneStyle: styles.content }}
                >
                    {DESTINATIONS.map(({ name }) => (
                        <Tabs.Screen key={name} name={name} />
                    ))}
                </Tabs>
            </View>
            {!hasSideRail && <FloatingTabBar tabs={tabs} onShowPanel={showPanel} />}
        </View>
    );
}

const styles = StyleSheet.create({
    shell: { flex: 1, flexDirection: 'row' },
    content: { flex: 1, backgroundColor: colors.background },
});
