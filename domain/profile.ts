export type Role = 'parent' | 'staff';

/** The document `users/{id}`. A user is a member exactly when it exists. */
export interface Profile {
  id: string;
  email: string;
  role: Role;
  displayName: string;
  createdAt: number;
  /** Tokens with an earlier `auth_time` are refused, although Firebase accepts them for up to an hour. */
  sessionsRevokedAtSec?: number;
}
