export { deleteLocalChildData, signOutAndDeleteLocalData } from './localData';
export { getServerTime, serverClockOffsetSetting } from './serverClock';
export { useSession, type Session } from './session';
