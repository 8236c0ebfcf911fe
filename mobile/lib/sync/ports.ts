// What the outbox needs from a device. It imports nothing native, so tests can run it anywhere.

export interface TextStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** On iOS a failure can leave some of them written. */
  setMany(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
}

export interface ListedFile {
  /** Within its folder. */
  name: string;
  size: number;
  modifiedAt: number;
}

/** The app's private files. Names are relative, because iOS moves the folder at each update. */
export interface Files {
  /** Copies bytes, or the file at a URI. The name appears only once the copy is whole. Rejects with a `Refusal`. */
  save(name: string, source: string | Uint8Array): Promise<void>;
  /** Enough to tell a file's type. Null when it cannot be read. */
  head(nameOrUri: string): Promise<{ head: Uint8Array; size: number } | null>;
  sha256(name: string): Promise<string>;
  /** Null when there is no such file. */
  uri(name: string): Promise<string | null>;
  list(folder: string): Promise<ListedFile[]>;
  /** Removes a file or a folder, if it is there. */
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

export interface Connection {
  getState(): { online: boolean; foreground: boolean };
}
