import { formatISO } from 'date-fns/formatISO';

import { redactSecrets } from '../../../utils/redaction';
import { describePageError } from '../../kiosk/utils/pageErrorText';

const STATUSES_BY_PHASE = {
    loading: { label: 'Loading', tone: 'accent' },
    reloading: { label: 'Reloading', tone: 'accent' },
    loaded: { label: 'Loaded', tone: 'active' },
    failed: { label: 'Failed', tone: 'error' },
};

/** Returns `{ label, tone, detail }` for a dashboard. `page` is undefined unless it is mounted. */
export function describePageStatus(page, isLocked) {
    if (isLocked) return { label: 'Locked', tone: 'neutral', detail: 'Needs Duskpanel Pro' };
    if (!page) return { label: 'Not open', tone: 'neutral', detail: 'Loads when shown' };
    return {
        ...STATUSES_BY_PHASE[page.phase],
        detail: page.error && describePageError(page.error).summary,
    };
}

function formatPageLine({ dashboard, label, detail }) {
    const statusText = [label, detail].filter(Boolean).join(', ');
    return `${dashboard.name} (${redactSecrets(dashboard.url)}): ${statusText}`;
}

function formatEventLine({ loggedAt, level, source, message, repeatCount }) {
    const repeatSuffix = repeatCount > 1 ? ` (${repeatCount} times)` : '';
    // A page supplies some messages, and a line break in one would read as another event.
    const singleLineMessage = message.replace(/\s+/g, ' ');
    return `${formatISO(loggedAt)} ${level.toUpperCase()} ${source}: ${singleLineMessage}${repeatSuffix}`;
}

/** Formats the text that an owner shares. Addresses are reduced to their host and path. */
export function formatDiagnosticsReport({ appVersion, systemName, pageStatuses, entries }) {
    return [
        `Duskpanel ${appVersion} on ${systemName}`,
        '',
        'Pages',
        ...pageStatuses.map(formatPageLine),
        '',
        'Recent events, newest first',
        ...entries.map(formatEventLine),
        '',
    ].join('\n');
}
