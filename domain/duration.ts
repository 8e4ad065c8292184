/** Formats 130 as `2:10`. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
