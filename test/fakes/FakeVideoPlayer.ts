type Listener = (event: never) => void;

/** Behaves as expo-video documents for phones: loading and seeking take time, and a released player throws. */
export class FakeVideoPlayer {
  source: unknown;
  status = 'idle';
  playing = false;
  timeUpdateEventInterval = 0;
  private rate = 1;
  private playsAfterSeek = false;
  private positionSec = 0;
  private seekTargetSec: number | null = null;
  private isReleased = false;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(source: unknown) {
    this.source = source;
  }

  get currentTime(): number {
    this.assertUsable();
    return this.positionSec;
  }

  set currentTime(positionSec: number) {
    this.assertUsable();
    this.seekTargetSec = positionSec;
  }

  get playbackRate(): number {
    return this.rate;
  }

  /** As on iOS, assigning a rate starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.setPlaying(true);
  }

  addListener(eventName: string, listener: Listener) {
    this.assertUsable();
    const listeners = this.listeners.get(eventName) ?? new Set();
    this.listeners.set(eventName, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  async replaceAsync(source: unknown): Promise<void> {
    this.assertUsable();
    this.source = source;
    this.positionSec = 0;
    this.setStatus('loading');
    this.emitTimeUpdate();
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.playsAfterSeek = false;
    this.setPlaying(false);
  }

  release(): void {
    this.isReleased = true;
  }

  // The methods below are the test's side: what the platform does.

  finishLoading(): void {
    this.setStatus('readyToPlay');
    this.emitTimeUpdate();
  }

  finishSeek(): void {
    this.positionSec = this.seekTargetSec ?? this.positionSec;
    this.seekTargetSec = null;
    if (this.playsAfterSeek) this.setPlaying(true);
    this.emitTimeUpdate();
  }

  advance(durationSec: number): void {
    for (let elapsedSec = 0; this.playing && elapsedSec < durationSec; elapsedSec += 0.5) {
      this.positionSec += 0.5;
      this.emitTimeUpdate();
    }
  }

  /** As on Android, a player that ended without being paused plays again after a seek. */
  reachEnd(): void {
    this.playsAfterSeek = true;
    this.emit('playToEnd');
    this.setPlaying(false);
  }

  fail(): void {
    this.setStatus('error');
    this.setPlaying(false);
  }

  private setStatus(status: string): void {
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setPlaying(isPlaying: boolean): void {
    this.assertUsable();
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private emitTimeUpdate(): void {
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime: this.positionSec });
  }

  private emit(eventName: string, event?: object): void {
    this.listeners.get(eventName)?.forEach((listener) => listener(event as never));
  }

  private assertUsable(): void {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}
