/** A browser runs the engine in the page itself. */
export function DocumentEngineHost(): null {
  return null;
}
