const DESCRIPTIONS = {
    offline: {
        icon: 'wifi-off',
        summary: 'No network',
        explanation:
            'This device is not connected to a network. The dashboard returns as soon as Wi-Fi does.',
    },
    unreachable: {
        icon: 'cloud-off',
        summary: 'No connection to the server',
        explanation:
            'Nothing answered at this address. Check that the server is running and on the same network.',
    },
    unknownHost: {
        icon: 'help-circle',
        summary: 'Address not found',
        explanation:
            'No server with this name was found. Check the spelling, or use its IP address instead.',
    },
    timeout: {
        icon: 'clock',
        summary: 'Took too long to load',
        explanation: 'The server is taking too long to answer. It may be busy or restarting.',
    },
    certificate: {
        icon: 'shield-off',
        summary: 'Certificate not trusted',
        explanation:
            'This device doesn’t trust the server’s certificate. For a local address, edit the dashboard and turn on “Ignore TLS errors”.',
    },
    tlsHandshake: {
        icon: 'shield-off',
        summary: 'No secure connection',
        explanation:
            'A secure connection couldn’t be made. If the server doesn’t use HTTPS, start the address with http://.',
    },
    redirectLoop: {
        icon: 'repeat',
        summary: 'Too many redirects',
        explanation: 'The server keeps redirecting. Check its login or reverse proxy settings.',
    },
    crashed: {
        icon: 'zap-off',
        summary: 'The page crashed',
        explanation:
            'The page crashed, or the system closed it to free memory. It reopens by itself.',
    },
    frozen: {
        icon: 'pause-circle',
        summary: 'The page froze',
        explanation: 'The page stopped responding. It reopens by itself.',
    },
    homeServerDisconnected: {
        icon: 'cloud-off',
        summary: 'Lost connection to Home Assistant',
        explanation: 'The page lost its connection to Home Assistant, which may be restarting.',
    },
    signInRequired: {
        icon: 'lock',
        summary: 'Signed out of Home Assistant',
        explanation: 'This panel isn’t signed in to Home Assistant any more.',
    },
};

const UNKNOWN_DESCRIPTION = {
    icon: 'alert-triangle',
    summary: 'The page didn’t load',
    explanation: 'The page couldn’t be shown.',
};

function explainHttpError(statusCode) {
    if (statusCode === 401) {
        return 'The server wants a user name and password. Edit the dashboard and check its login.';
    }
    if (statusCode === 403) return 'The server refused to show this page (error 403).';
    if (statusCode === 404) {
        return 'The server has no page at this address (error 404). It may still be starting.';
    }
    return `The server answered with ${statusCode ? `error ${statusCode}` : 'an error'}. It may be restarting.`;
}

/** Returns `{ icon, summary, explanation }` for a page error, in the owner's words. */
export function describePageError({ code, statusCode }) {
    if (code !== 'httpError') {
        return Object.hasOwn(DESCRIPTIONS, code) ? DESCRIPTIONS[code] : UNKNOWN_DESCRIPTION;
    }
    return {
        icon: statusCode === 401 ? 'lock' : 'server',
        summary: statusCode ? `Server error ${statusCode}` : 'Server error',
        explanation: explainHttpError(statusCode),
    };
}
