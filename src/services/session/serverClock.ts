import { readSetting, type Setting } from '../store/settings';
import type { Session } from './session';

/** The server clock minus the device clock, learned from function responses. */
export const serverClockOffsetSetting: Setting<number> = { name: 'serverClockOffsetMs', defaultValue: 0 };

export function getServerTime(session: Session): number {
  return Date.now() + readSetting(session.store, serverClockOffsetSetting);
}
