/** A phone needs the server's address as a setting. `npm run mobile` supplies it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? 'http://localhost:3000';
