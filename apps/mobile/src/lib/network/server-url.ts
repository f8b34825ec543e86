/** Set when the app is built. The default suits a simulator beside a local server. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  ''
)
