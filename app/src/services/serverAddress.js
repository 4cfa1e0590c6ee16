/** Set when the app is built. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL;
