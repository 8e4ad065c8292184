const SAVE_INTERVAL_SEC = 10;
const MIN_CHANGE_SEC = 1;
const SEEK_TOLERANCE_SEC = 1.5;

/** A player that keeps moving elsewhere for this many updates has dropped the seek. */
const MAX_STRAY_UPDATE_COUNT = 6;

/**
 * Decides which of a player's position reports to trust and when to save. It saves only where the parent
 * moved the position, so that an idle or loading player never overwrites progress made on another device.
 */
export class PositionTracker {
  positionSec: number;
  private readonly savePosition: (positionSec: number) => void;
  /** The position that needs no saving. */
  private baselineSec: number;
  private pendingSeek: { lastStraySec: number | null; strayCount: number } | null = null;

  constructor(positionSec: number, savePosition: (positionSec: number) => void) {
    this.positionSec = positionSec;
    this.baselineSec = positionSec;
    this.savePosition = savePosition;
  }

  /** Ignores the player's reports until it reaches `positionSec`. */
  beginSeek(positionSec: number): void {
    this.positionSec = positionSec;
    this.pendingSeek = { lastStraySec: null, strayCount: 0 };
  }

  /** Takes over a position that is already saved. */
  adopt(positionSec: number): void {
    this.beginSeek(positionSec);
    this.baselineSec = positionSec;
  }

  handleTimeUpdate(reportedSec: number, isPlaying: boolean): void {
    if (this.pendingSeek) return this.handleUpdateDuringSeek(reportedSec, this.pendingSeek);
    this.positionSec = reportedSec;
    // While paused, the position moves only when the parent seeks with the native fullscreen controls.
    if (!isPlaying || Math.abs(reportedSec - this.baselineSec) >= SAVE_INTERVAL_SEC) this.saveIfChanged();
  }

  saveIfChanged(): void {
    if (Math.abs(this.positionSec - this.baselineSec) < MIN_CHANGE_SEC) return;
    this.baselineSec = Math.floor(this.positionSec);
    this.savePosition(this.baselineSec);
  }

  private handleUpdateDuringSeek(
    reportedSec: number,
    seek: NonNullable<PositionTracker['pendingSeek']>,
  ): void {
    if (Math.abs(reportedSec - this.positionSec) <= SEEK_TOLERANCE_SEC) {
      // Landing slightly beside the target is not a change that the parent made.
      this.baselineSec += reportedSec - this.positionSec;
      this.positionSec = reportedSec;
      this.pendingSeek = null;
    } else if (reportedSec !== seek.lastStraySec) {
      seek.lastStraySec = reportedSec;
      if (++seek.strayCount > MAX_STRAY_UPDATE_COUNT) this.pendingSeek = null;
    }
  }
}
