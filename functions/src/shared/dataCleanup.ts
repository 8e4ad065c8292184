/** What a feature removes on deletion. Both steps must be safe to repeat after a failure. */
export interface DataCleanup {
  /** Removes the child's documents. The child's progress and media are removed by the caller. */
  deleteChildData?: (userId: string, childId: string) => Promise<void>;
  /** Removes the account's documents outside `users/{userId}`. */
  deleteAccountData?: (userId: string) => Promise<void>;
}
