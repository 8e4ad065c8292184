export interface AppConfig {
  /** The instructor's website, without a trailing slash. */
  websiteUrl: string;
  /** The address of a live stream, with `{playbackId}` in the position of the event's `streamPlaybackId`. */
  streamUrlTemplate: string;
  emergencyNumber: string;
}
