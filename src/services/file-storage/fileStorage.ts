export interface DownloadOptions {
  /** The download fails unless the file has exactly this size. */
  expectedSizeBytes?: number;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Every path is relative to the app's document directory, whose location can change with an update. */
export interface FileStorage {
  /** Returns null when no file is stored at `path`. */
  getUri: (path: string) => Promise<string | null>;
  /** Takes over a temporary file, such as a picked photo. `sourceUri` is invalid afterwards. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Leaves either the whole file or nothing at `path`. */
  download: (url: string, path: string, options?: DownloadOptions) => Promise<void>;
  /** Removes a file or a directory, if it exists. */
  remove: (path: string) => Promise<void>;
  getAvailableBytes: () => Promise<number>;
  share: (path: string, mimeType: string) => Promise<void>;
}
