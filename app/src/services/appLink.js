/** Hands a mailed link from the browser to the phone app. The app itself has no need of it. */
export const openInPhoneApp = null;
