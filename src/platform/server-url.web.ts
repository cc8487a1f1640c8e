export function serverUrl(): string {
  return location.origin;
}
