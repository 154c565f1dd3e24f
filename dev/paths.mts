/** The preview's server proxies this prefix to the API server. */
export const API_PATH = '/api';
/** The preview's server proxies this prefix to the local mail inbox. */
export const INBOX_PATH = '/inbox';
/** A blank page on the preview's origin, where tests prepare storage before the app starts. */
export const SETUP_PATH = '/setup';
/** While the browser sends this cookie, the proxy drops its API requests. */
export const OFFLINE_COOKIE = 'preview-offline=true';
