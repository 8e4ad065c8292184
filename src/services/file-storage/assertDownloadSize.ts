export function assertDownloadSize(sizeBytes: number, expectedSizeBytes: number | undefined): void {
  if (expectedSizeBytes === undefined || sizeBytes === expectedSizeBytes) return;
  throw new Error(`The download must have ${expectedSizeBytes} bytes, received ${sizeBytes}`);
}
