/** The API serves the web build, so the two share an origin unless Expo's dev server serves the app. */
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
