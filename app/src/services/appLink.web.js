export const openInPhoneApp = (path) => window.location.assign(`wellness://${path}`);
