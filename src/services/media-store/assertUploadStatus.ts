import { BackendError } from '../backend/BackendError';

const PRECONDITION_FAILED_STATUS = 412;

/**
 * Status 412 answers `If-None-Match: *` and means that an earlier attempt stored the object.
 * Any other failure is retryable, because the next attempt gets a new URL.
 */
export function assertUploadStatus(mediaId: string, status: number): void {
  if ((status >= 200 && status < 300) || status === PRECONDITION_FAILED_STATUS) return;
  throw new BackendError('unavailable', `PUT ${mediaId} returned status ${status}`);
}
