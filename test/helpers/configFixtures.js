export const KITCHEN = {
    id: 'kitchen',
    name: 'Kitchen',
    url: 'http://homeassistant.local:8123/',
    templateId: 'homeauto',
};
export const ENERGY = {
    id: 'energy',
    name: 'Energy',
    url: 'http://grafana.local:3000/d/energy',
    templateId: 'graphs',
};
export const GREENHOUSE = {
    id: 'greenhouse',
    name: 'Greenhouse',
    url: 'http://nodered.local:1880/dashboard',
    templateId: 'dash5',
};
export const HOMELAB = {
    id: 'homelab',
    name: 'Homelab',
    url: 'http://nas.local:3000/',
    templateId: 'dash1',
};
export const NEWS = {
    id: 'news',
    name: 'News',
    url: 'http://glance.local:8080/',
    templateId: 'dash4',
};
export const FIVE_DASHBOARDS = [KITCHEN, ENERGY, GREENHOUSE, HOMELAB, NEWS];

export const LONGEST_DASHBOARD = {
    id: 'longest',
    name: 'Upstairs hallway climate and air quality',
    url: 'https://observability-dashboards.infrastructure.home.example.org:8443/d/air',
    templateId: 'graphs',
};

/** Builds a running cycle. `durationsSec` are by position, and default to 30. */
export function buildCycle(dashboards, durationsSec = [], fields = {}) {
    const entries = dashboards.map(({ id }, order) => ({
        dashboardId: id,
        order,
        durationSec: durationsSec[order] ?? 30,
    }));
    return { enabled: true, entries, ...fields };
}

/** Returns the storage items of an installation with `config`, whose omitted fields are defaults. */
export function buildStorageItems({ config, isPro = false, hasSeenGestureHint = true }) {
    return {
        ...(config && { 'duskpanel.config': JSON.stringify({ schemaVersion: 1, ...config }) }),
        ...(isPro && {
            'duskpanel.entitlement': JSON.stringify({ pro: true, checkedAt: 0, expiresAt: null }),
        }),
        ...(hasSeenGestureHint && { 'duskpanel.hasSeenGestureHint': 'true' }),
    };
}
