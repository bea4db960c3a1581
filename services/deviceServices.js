/**
 * What an entry point hands to `createApp`: services/native/ on a device, the fakes in dev/ in the
 * preview and in tests. Every `onChange` returns a function that unsubscribes.
 *
 * @typedef {object} DeviceServices
 * @property {KeyValueStorage} storage Unencrypted storage.
 * @property {KeyValueStorage} secureStorage The system keychain.
 * @property {typeof import('./native/appLifecycle').appLifecycle} appLifecycle
 * @property {typeof import('./native/battery').battery} battery
 * @property {typeof import('./native/billing').billing} billing
 * @property {typeof import('./native/brightness').brightness} brightness
 * @property {typeof import('./native/camera').camera} camera
 * @property {typeof import('./native/deviceAuthentication').deviceAuthentication} deviceAuthentication
 * @property {typeof import('./native/discovery').discovery} discovery
 * @property {typeof import('./native/files').files} files
 * @property {typeof import('./native/keepAwake').keepAwake} keepAwake
 * @property {typeof import('./native/network').network} network
 * @property {typeof import('./native/NativeTimePicker').default} TimePicker
 * @property {typeof import('./native/NativeWebView').default} WebView
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

export {};
