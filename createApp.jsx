import { ExpoRoot } from 'expo-router';

import routeContext from './routeContext';
import ServicesProvider from './services/ServicesProvider';

/**
 * Builds the root component.
 *
 * @param {import('./services/deviceServices').DeviceServices} deviceServices
 */
export default function createApp(deviceServices) {
    return function App() {
        return (
            <ServicesProvider deviceServices={deviceServices}>
                <ExpoRoot context={routeContext} />
            </ServicesProvider>
        );
    };
}
