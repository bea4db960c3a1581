/** Reports a fixed list of mDNS services, and sends nothing to the network. */
export function createFakeDiscovery({ access = 'granted', services = [] } = {}) {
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
