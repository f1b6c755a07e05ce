export type Bytes = Uint8Array<ArrayBuffer>;

/** AES-256-GCM. Sealed bytes are a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(key: Bytes, plain: Bytes, associatedData: Bytes): Promise<Bytes>;
  /** Rejects if the key or the associated data differ, or if a byte was changed. */
  open(key: Bytes, sealed: Bytes, associatedData: Bytes): Promise<Bytes>;
}

/** Holds one secret outside the database, in the keychain. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Bytes;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  json(): Promise<unknown>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** The part of `fetch` that the app uses. */
export type Http = (url: string, request: HttpRequest) => Promise<HttpReply>;

export interface SyncServices {
  cipher: Cipher;
  http: Http;
  /** From the system's secure source. */
  randomBytes(count: number): Uint8Array;
  secretStore: SecretStore;
  /** Without a closing slash. Null in a build that has no server. */
  serverUrl: string | null;
}
