import { FINISHED_MARGIN_SEC, getRestartedPositionSec } from '@domain/progress';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/services/unsubscribe';
import { PositionTracker } from './PositionTracker';

const TIME_UPDATE_INTERVAL_SEC = 0.5;

export interface PlaybackState {
  positionSec: number;
  /** True from the tap on play, also while the video loads or buffers. */
  isPlaying: boolean;
  /** True once the current player can show a frame. */
  isReady: boolean;
  rate: number;
}

export interface PlaybackOptions {
  durationSec: number;
  savedPositionSec: number;
  autoplay: boolean;
  savePosition: (positionSec: number) => void;
}

/**
 * Plays one lesson for one child, across the players that a renewed URL brings. Its state comes from player
 * events alone: a released player throws on any access, and Android suspends timers in fullscreen.
 */
export class PlaybackController {
  readonly state: StoreApi<PlaybackState>;
  private readonly durationSec: number;
  private readonly tracker: PositionTracker;
  /** Null until a player has loaded its source. */
  private player: VideoPlayer | null = null;
  private savedPositionSec: number;
  private hasSavedSincePlay = false;

  constructor({ durationSec, savedPositionSec, autoplay, savePosition }: PlaybackOptions) {
    const positionSec = getRestartedPositionSec(savedPositionSec, durationSec);
    this.durationSec = durationSec;
    this.savedPositionSec = savedPositionSec;
    this.state = createStore<PlaybackState>(() => ({
      positionSec,
      isPlaying: autoplay,
      isReady: false,
      rate: 1,
    }));
    this.tracker = new PositionTracker(positionSec, (newPositionSec) => {
      this.savedPositionSec = Math.min(newPositionSec, durationSec);
      this.hasSavedSincePlay = true;
      savePosition(this.savedPositionSec);
    });
  }

  attach(player: VideoPlayer, onError: () => void): Unsubscribe {
    const handleStatus = (status: VideoPlayerStatus): void => {
      if (status === 'readyToPlay' && !this.player) this.resumeOn(player);
      if (status === 'error') {
        this.detach();
        onError();
      }
    };
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    // Android's default lowers the instructor's voice at slow rates.
    player.preservesPitch = true;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatus(status)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener('playToEnd', () => this.handleEnd()),
    ];
    handleStatus(player.status);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.detach();
    };
  }

  play(): void {
    if (this.tracker.positionSec >= this.durationSec - FINISHED_MARGIN_SEC) this.seekTo(0);
    this.setPlaying(true);
    this.startPlayer();
  }

  pause(): void {
    this.setPlaying(false);
    this.player?.pause();
  }

  seekTo(positionSec: number): void {
    this.tracker.beginSeek(Math.min(Math.max(positionSec, 0), this.durationSec));
    this.tracker.saveIfChanged();
    this.movePlayerToPosition();
  }

  /** For leaving the foreground, which must not pause: Android's fullscreen view also counts as leaving it. */
  savePosition(): void {
    this.tracker.saveIfChanged();
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.tracker.positionSec + offsetSec);
  }

  setRate(rate: number): void {
    this.state.setState({ rate });
    if (this.state.getState().isPlaying) this.startPlayer();
  }

  /**
   * Follows a position that another device saved. It also follows during the first seconds of playback,
   * because a phone that has just woken up hears of that position only after the tap on play.
   */
  followSavedPosition(savedPositionSec: number): void {
    if (savedPositionSec === this.savedPositionSec) return;
    this.savedPositionSec = savedPositionSec;
    if (this.state.getState().isPlaying && this.hasSavedSincePlay) return;
    this.tracker.adopt(getRestartedPositionSec(savedPositionSec, this.durationSec));
    this.movePlayerToPosition();
  }

  private resumeOn(player: VideoPlayer): void {
    this.player = player;
    this.tracker.beginSeek(this.tracker.positionSec);
    this.movePlayerToPosition();
    this.state.setState({ isReady: true });
    if (this.state.getState().isPlaying) this.startPlayer();
  }

  /** The rate is assigned only here, because assigning it starts playback on iOS. */
  private startPlayer(): void {
    if (!this.player) return;
    this.player.playbackRate = this.state.getState().rate;
    this.player.play();
  }

  private detach(): void {
    this.player = null;
    this.tracker.saveIfChanged();
    this.state.setState({ isReady: false });
  }

  private movePlayerToPosition(): void {
    const { positionSec } = this.tracker;
    this.state.setState({ positionSec });
    if (this.player) this.player.currentTime = positionSec;
  }

  private setPlaying(isPlaying: boolean): void {
    if (isPlaying === this.state.getState().isPlaying) return;
    this.state.setState({ isPlaying });
    if (isPlaying) this.hasSavedSincePlay = false;
    else this.tracker.saveIfChanged();
  }

  private handleTimeUpdate(reportedSec: number): void {
    if (!this.player) return;
    this.tracker.handleTimeUpdate(reportedSec, this.state.getState().isPlaying);
    this.state.setState({ positionSec: this.tracker.positionSec });
  }

  /** Reports the native fullscreen controls and audio interruptions. Buffering also stops playback, but is no pause. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (this.player && (isPlaying || this.player.status !== 'loading')) this.setPlaying(isPlaying);
  }

  private handleEnd(): void {
    if (!this.player) return;
    this.tracker.handleTimeUpdate(this.durationSec, false);
    this.state.setState({ positionSec: this.tracker.positionSec });
    // Otherwise Android starts playing again at the next seek.
    this.pause();
  }
}
