const DESCRIPTIONS_BY_KIND = {
    panel_paired: { icon: 'link', phrase: 'was paired' },
    panel_unpaired: { icon: 'minus-circle', phrase: 'was unpaired' },
    backup_created: { icon: 'upload-cloud', phrase: 'backed up its setup' },
    frozen_page_recovered: { icon: 'rotate-cw', phrase: 'reloaded a frozen page' },
    crashed_page_recovered: { icon: 'rotate-cw', phrase: 'reloaded a crashed page' },
    offline_started: { icon: 'wifi-off', tone: 'warning', phrase: 'went offline' },
    offline_ended: { icon: 'wifi', tone: 'active', phrase: 'came back online' },
    page_failing_started: {
        icon: 'alert-triangle',
        tone: 'warning',
        phrase: 'couldn’t load a dashboard',
    },
    page_failing_ended: { icon: 'check', tone: 'active', phrase: 'loaded its dashboard again' },
    battery_low_started: { icon: 'battery', tone: 'warning', phrase: 'ran low on battery' },
    battery_low_ended: { icon: 'battery-charging', tone: 'active', phrase: 'has power again' },
};
// A hub may be newer than the app.
const UNKNOWN_KIND_DESCRIPTION = { icon: 'activity', phrase: 'reported a change' };

/**
 * Returns the `{ icon, tone, title }` of an event's row.
 *
 * @param {import('../api').components['schemas']['ActivityEvent']} event
 */
export function describeActivity({ kind, panelName }) {
    const { icon, tone, phrase } = DESCRIPTIONS_BY_KIND[kind] ?? UNKNOWN_KIND_DESCRIPTION;
    return { icon, tone, title: `${panelName} ${phrase}` };
}
