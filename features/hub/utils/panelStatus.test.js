import { buildCycle, ENERGY, HOMELAB } from '../../../test/helpers/configFixtures';
import { trackPageErrors } from './panelStatus';

const PREVIOUS_CODES = new Map([[ENERGY.id, 'timeout']]);
const WITH_CYCLE = { cycle: buildCycle([ENERGY, HOMELAB]) };
const WITHOUT_CYCLE = { cycle: { enabled: false, entries: [] } };

const buildPages = (dashboard, phase) => ({ [dashboard.id]: { phase, error: null } });

describe('trackPageErrors', () => {
    test('keeps a code while its page retries', () => {
        const pages = buildPages(ENERGY, 'loading');
        expect(trackPageErrors(PREVIOUS_CODES, pages, WITHOUT_CYCLE)).toEqual(PREVIOUS_CODES);
    });

    test('keeps a code while the cycle has its page unmounted', () => {
        const pages = buildPages(HOMELAB, 'loaded');
        expect(trackPageErrors(PREVIOUS_CODES, pages, WITH_CYCLE)).toEqual(PREVIOUS_CODES);
    });

    test('drops a code once its page loads', () => {
        const pages = buildPages(ENERGY, 'loaded');
        expect(trackPageErrors(PREVIOUS_CODES, pages, WITH_CYCLE).size).toBe(0);
    });

    test('drops the code of a dashboard that is no longer shown', () => {
        const pages = buildPages(HOMELAB, 'loaded');
        expect(trackPageErrors(PREVIOUS_CODES, pages, WITHOUT_CYCLE).size).toBe(0);
    });
});
