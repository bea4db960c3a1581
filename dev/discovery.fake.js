import homeServerService from './homeServerService.json';

/** Reports a fixed list of mDNS services, by default the fake home server, and sends no packet. */
export function createFakeDiscovery({ access = 'granted', services = [homeServerService] } = {}) {
    const state = { access, services };
    return {
        checkAccess: async () => state.access,
        browseServices({ onService }) {
            const timeout = setTimeout(() => state.services.forEach(onService), 600);
            return () => clearTimeout(timeout);
        },

        setState: (fields) => Object.assign(state, fields),
    };
}
