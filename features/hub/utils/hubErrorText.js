import { getUrlHost } from '../../../utils/httpUrl';

const INVALID_CODE_MESSAGE = 'That code is wrong, used or expired. Check it, or get a new one.';

const MESSAGES_BY_CODE = {
    not_a_hub: 'Something answered there, but it isn’t a Duskpanel hub. Check the port and path.',
    redirected:
        'The hub’s address forwards to another one. Use the address it leads to, which often starts with https://.',
    keychain_failed: 'Couldn’t save to this device’s keychain. Unlock the device and try again.',
    invalid_credentials: 'That email and password don’t match.',
    wrong_password: 'That isn’t your current password.',
    invalid_pairing_code: INVALID_CODE_MESSAGE,
    invalid_reset_code: INVALID_CODE_MESSAGE,
    invalid_token: 'Your session has ended. Sign in again.',
    mail_not_configured:
        'This hub can’t send email. To set a new password, run “flask set-password” on the hub.',
    rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
    not_found: 'That’s no longer on the hub.',
    service_unavailable: 'The hub can’t reach its database. Try again in a moment.',
    panel_offline: 'The panel is offline. Check its power and Wi-Fi.',
    command_timeout: 'The panel didn’t answer in time. Try again.',
    kiosk_not_showing: 'The panel isn’t showing a dashboard right now. Try again when it is.',
    dashboard_not_found: 'The panel no longer has that dashboard.',
    dashboard_locked: 'That dashboard needs Duskpanel Pro on the panel.',
};
const UNKNOWN_ERROR_MESSAGE = 'The hub couldn’t do that. Try again, or check the hub’s log.';

const FIELD_NAMES_BY_CODE = {
    invalid_credentials: 'password',
    wrong_password: 'currentPassword',
    invalid_pairing_code: 'code',
    invalid_reset_code: 'code',
};

/** A failed request does not tell a certificate error from an outage, so this names both. */
export function describeUnreachableHub(hubUrl) {
    const baseMessage = `${getUrlHost(hubUrl)} isn’t answering. Check that the hub is running and that this device is on its network.`;
    return hubUrl.startsWith('https:')
        ? `${baseMessage} With HTTPS, a likely cause is a certificate that this device doesn’t trust.`
        : baseMessage;
}

/** Returns the text that tells the user about a HubError. */
export function describeHubError({ code }, hubUrl) {
    if (code === 'unreachable' || code === 'timeout') return describeUnreachableHub(hubUrl);
    return MESSAGES_BY_CODE[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Returns `{ fieldName, message }`, without a `fieldName` when the error is about no field. */
export function describeFormError(error, hubUrl) {
    const [fieldName, messages] = Object.entries(error.fieldErrors ?? {})[0] ?? [];
    if (fieldName) return { fieldName, message: messages[0] };
    return { fieldName: FIELD_NAMES_BY_CODE[error.code], message: describeHubError(error, hubUrl) };
}
