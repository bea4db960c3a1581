import { getUrlHost, getUrlOrigin } from '../../../utils/httpUrl';

const WEB_SCHEME_PATTERN = /^https?:/i;
const INLINE_FRAME_SCHEME_PATTERN = /^(about|blob|data):/i;

/**
 * Allows every web address, since single sign-on crosses hosts, and blocks the schemes that open
 * other apps. Android omits `isTopFrame`.
 */
export function isNavigationAllowed({ url, isTopFrame }) {
    return WEB_SCHEME_PATTERN.test(url) || (!isTopFrame && INLINE_FRAME_SCHEME_PATTERN.test(url));
}

/** Returns the dashboard's host and port with and without "www.", between which sites redirect. */
export function getDashboardHosts(dashboardUrl) {
    const bareHost = getUrlHost(dashboardUrl).replace(/^www\./, '');
    return [bareHost, `www.${bareHost}`];
}

export function isDashboardSite(url, dashboardUrl) {
    return getUrlOrigin(url) !== null && getDashboardHosts(dashboardUrl).includes(getUrlHost(url));
}
