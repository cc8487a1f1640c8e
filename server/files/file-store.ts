/** Holds small blobs, such as one part of a file, under keys of the form `folder/name`. */
export interface FileStore {
  /**
   * Resolves once the bytes would survive a crash. A reader never sees half of them. The caller may
   * then reuse the array.
   */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if there is no such blob. */
  get(key: string): Promise<Uint8Array>;
  /** Succeeds if there is no such blob. */
  delete(key: string): Promise<void>;
}
