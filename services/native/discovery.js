import Zeroconf from 'react-native-zeroconf';

/**
 * @typedef {object} DiscoveredService
 * @property {string} name
 * @property {string} host
 * @property {number} port
 * @property {string[]} addresses IPv4 addresses come first.
 * @property {Record<string, string>} txt
 */

export const discovery = {
    /**
     * May show the system's local network prompt.
     *
     * @returns {Promise<'granted' | 'denied' | 'unknown'>}
     */
    async checkAccess() {
        const zeroconf = new Zeroconf();
        try {
            return await zeroconf.checkLocalNetworkAccess();
        } finally {
            zeroconf.removeDeviceListeners();
        }
    },

    /**
     * Browses mDNS until the returned function is called.
     *
     * @param {object} options
     * @param {string} options.serviceType A TCP service that `NSBonjourServices` in app.json lists.
     * @param {(service: DiscoveredService) => void} options.onService May repeat a service.
     * @param {(error: Error) => void} options.onError
     */
    browseServices({ serviceType, onService, onError }) {
        const zeroconf = new Zeroconf();
        zeroconf.on('resolved', onService);
        zeroconf.on('error', onError);
        zeroconf.scan({ type: serviceType });
        return () => {
            zeroconf.stop();
            zeroconf.removeDeviceListeners();
        };
    },
};
