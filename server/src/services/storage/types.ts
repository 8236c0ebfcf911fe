/** Keys are paths that start with the owner's id: `<user>/<document or mail>/<name>`. */
export interface Storage {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when nothing is stored under the key. */
  get(key: string): Promise<Uint8Array | null>;
  /** Removes everything whose key starts with `<folder>/`. */
  removeFolder(folder: string): Promise<void>;
}
