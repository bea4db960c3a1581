// Codes from -1000 down are iOS's NSURLError values, and the rest Android's WebViewClient.ERROR_*.
const NATIVE_CODES_BY_ERROR_CODE = {
    unknownHost: [-1003, -1006, -2],
    tlsHandshake: [-1200, -11],
    certificate: [-1201, -1202, -1203, -1204],
    redirectLoop: [-1007, -9],
};

/** Maps the `nativeEvent` of the web view's `onError` to a page error code. */
export function classifyLoadError({ code, description }) {
    // Android reports certificate errors with SslError's codes and this prefix.
    if (description?.startsWith('SSL error')) return 'certificate';
    const errorCodes = Object.keys(NATIVE_CODES_BY_ERROR_CODE);
    const isMatch = (errorCode) => NATIVE_CODES_BY_ERROR_CODE[errorCode].includes(code);
    return errorCodes.find(isMatch) ?? 'unreachable';
}
