export type DownloadFailure = 'cancelled' | 'offline' | 'diskFull' | 'locked' | 'interrupted';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, cause?: unknown) {
    super(`The download ended with failure "${failure}"`, { cause });
    this.name = 'DownloadError';
    this.failure = failure;
  }
}

export function getDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof DownloadError ? error.failure : 'interrupted';
}
