/** Keys are paths that start with the owner's id: `<user>/<document or mail>/<name>`. */
export interface Storage {
  /** Resolves once the bytes are durable. `urgent` may use the disk's reserve, for what a deletion must write. */
  put(key: string, bytes: Uint8Array, options?: { urgent: boolean }): Promise<void>;
  /** Null when nothing is stored under the key. */
  get(key: string): Promise<Uint8Array | null>;
  /** Every file, with the time of its writing in milliseconds. */
  list(): AsyncIterable<{ key: string; modifiedAt: number }>;
  remove(key: string): Promise<void>;
  /** Removes everything whose key starts with `<folder>/`. */
  removeFolder(folder: string): Promise<void>;
}
