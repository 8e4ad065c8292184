import type { MediaKind, MediaScope, UploadTarget } from './media';

export interface MediaUser {
  userId: string;
  isStaff: boolean;
}

/** Stored state that the rules depend on. Each field applies to one purpose. */
export interface MediaAccessFacts {
  hasCourseAccess?: boolean;
  /** `absent` until the owner of the photo has published the post, and after its deletion. */
  postState?: 'absent' | 'visible' | 'hidden';
}

export function canReadMedia(user: MediaUser, scope: MediaScope, facts: MediaAccessFacts): boolean {
  switch (scope.purpose) {
    case 'members':
      return true;
    case 'course':
      return facts.hasCourseAccess === true;
    case 'adventure':
      return user.userId === scope.userId;
    case 'coaching':
    case 'finalTest':
    case 'diploma':
      return user.userId === scope.userId || user.isStaff;
    case 'post':
      if (facts.postState === 'visible') return true;
      return facts.postState === 'hidden' ? user.isStaff : user.userId === scope.userId;
  }
}

export function canUploadMedia(user: MediaUser, scope: MediaScope, kind: MediaKind): scope is UploadTarget {
  switch (scope.purpose) {
    case 'adventure':
    case 'post':
      return user.userId === scope.userId && kind === 'photo';
    case 'coaching':
      return user.userId === scope.userId || user.isStaff;
    case 'finalTest':
      return user.userId === scope.userId;
    default:
      return false;
  }
}

/**
 * An upload never overwrites, so an object that cannot be removed cannot be replaced either.
 * That keeps everything that another person may have seen unchanged.
 */
export function canRemoveMedia(user: MediaUser, scope: MediaScope, facts: MediaAccessFacts): boolean {
  switch (scope.purpose) {
    case 'adventure':
      return user.userId === scope.userId;
    case 'post':
      return user.userId === scope.userId && facts.postState === 'absent';
    default:
      return false;
  }
}
