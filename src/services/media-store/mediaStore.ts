export interface UploadFile {
  /** Generated on the device. It names the owner and the purpose, which decide who may read the file. */
  mediaId: string;
  uri: string;
}

/** Failures are BackendErrors, so that the outbox can tell a refusal from a lost connection. */
export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. Repeating an upload succeeds and keeps the first bytes. */
  upload: (file: UploadFile, onProgress: (fraction: number) => void) => Promise<void>;
  /** Returns a short-lived URL. */
  getUrl: (mediaId: string) => Promise<string>;
  /** Succeeds when the object does not exist. */
  remove: (mediaId: string) => Promise<void>;
}
