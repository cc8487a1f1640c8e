/** A browser runs the engine in the page itself, and its typesetting in a worker. */
export function DocumentEngineHost(): null {
  return null;
}
