function createHideScript(selector) {
    // A constructed style sheet applies even where the page's policy blocks inline styles.
    return [
        'const sheet = new CSSStyleSheet();',
        `sheet.replaceSync('${selector} { display: none !important; }');`,
        'document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];',
    ].join('\n');
}

const TEMPLATE_DEFAULTS = {
    port: null,
    path: '/',
    queryParameters: {},
    suggestedIdleSec: 120,
    reloadIntervalSec: null,
    injectScript: null,
    tip: null,
};

/** Recommended settings for each product, keyed by `templateId`. */
export const TEMPLATES = {
    homeauto: {
        ...TEMPLATE_DEFAULTS,
        name: 'Home Assistant',
        description: 'Find and sign in',
        settingsSummary: 'Hides its sidebar once signed in',
        color: '#18BCF2',
        exampleAddress: 'homeassistant.local:8123',
        port: 8123,
    },
    graphs: {
        ...TEMPLATE_DEFAULTS,
        name: 'Grafana',
        description: 'Metrics and graphs',
        settingsSummary: 'Opens with its menus hidden',
        color: '#F46800',
        exampleAddress: 'grafana.local:3000/d/energy',
        port: 3000,
        queryParameters: {
            kiosk: '1',
            refresh: '1m',
            '_dash.hideTimePicker': 'true',
            '_dash.hideVariables': 'true',
            '_dash.hideLinks': 'true',
        },
        suggestedIdleSec: 300,
        tip: 'Grafana signs you out after 30 days. Anonymous Viewer access keeps the panel running.',
    },
    dash1: {
        ...TEMPLATE_DEFAULTS,
        name: 'Homepage',
        description: 'Your services',
        settingsSummary: 'Usually on port 3000',
        color: '#38BDF8',
        exampleAddress: 'homepage.local:3000',
        port: 3000,
        suggestedIdleSec: 60,
        tip: 'Homepage only answers at addresses listed in its HOMEPAGE_ALLOWED_HOSTS setting.',
    },
    dash2: {
        ...TEMPLATE_DEFAULTS,
        name: 'Homarr',
        description: 'Boards and widgets',
        settingsSummary: 'Usually on port 7575',
        color: '#FA5252',
        exampleAddress: 'homarr.local:7575',
        port: 7575,
        injectScript: createHideScript('[data-app-shell-header]'),
        tip: 'Make the board public in Homarr, and the panel never has to sign in.',
    },
    dash3: {
        ...TEMPLATE_DEFAULTS,
        name: 'Dashy',
        description: 'Links and status',
        settingsSummary: 'Reloads on a timer',
        color: '#44C8CA',
        exampleAddress: 'dashy.local:4000',
        port: 4000,
        suggestedIdleSec: 60,
        reloadIntervalSec: 1800,
        injectScript: createHideScript('header'),
    },
    dash4: {
        ...TEMPLATE_DEFAULTS,
        name: 'Glance',
        description: 'Feeds and weather',
        settingsSummary: 'Reloads on a timer',
        color: '#D9C38C',
        exampleAddress: 'glance.local:8080',
        port: 8080,
        reloadIntervalSec: 600,
        injectScript: createHideScript('.header-container, .footer'),
        tip: 'Glance doesn’t refresh by itself, so keep a timed reload on.',
    },
    dash5: {
        ...TEMPLATE_DEFAULTS,
        name: 'Node-RED',
        description: 'Flow dashboards',
        settingsSummary: 'Opens at /dashboard',
        color: '#EF7B7B',
        exampleAddress: 'nodered.local:1880/dashboard',
        port: 1880,
        path: '/dashboard',
        injectScript: createHideScript('.v-app-bar, .v-navigation-drawer'),
    },
    custom: {
        ...TEMPLATE_DEFAULTS,
        name: 'Custom URL',
        description: 'Any web page',
        settingsSummary: 'Opens the address as it is',
        color: '#C9A8F0',
        exampleAddress: 'dashboard.local:3000',
        suggestedIdleSec: null,
    },
};

export const TEMPLATE_IDS = Object.keys(TEMPLATES);
