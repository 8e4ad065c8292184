export {
  ProfileContext,
  readProfile,
  startProfileSync,
  subscribeToRole,
  useIsStaff,
  useProfile,
  useProfileQuery,
} from './profile';
