/** Set when the app is built, so that a release talks to its operator's server and no other. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Giáp Lai server.');
  return new URL(url).origin;
}
