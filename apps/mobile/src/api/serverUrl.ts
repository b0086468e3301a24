/** Checked when the app is bundled. `npm run dev` points it at the computer that runs the API. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").trim().replace(/\/+$/, "");
