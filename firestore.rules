rules_version = '2';

// Whatever is not matched here is denied. Functions use the Admin SDK and check access themselves.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUserPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function isSignInCurrent(user) {
      return !('sessionsRevokedAtSec' in user) || request.auth.token.auth_time >= user.sessionsRevokedAtSec;
    }

    // Anyone can register with Firebase Auth. A member is a user whose document the server wrote.
    function isMember() {
      return request.auth != null && exists(getUserPath()) && isSignInCurrent(get(getUserPath()).data);
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isMember();
    }

    // A claim outlives its removal by up to an hour, so the document must agree with it.
    function isStaff() {
      return isMember() && request.auth.token.get('role', '') == 'staff' && get(getUserPath()).data.role == 'staff';
    }

    function hasCourseAccess(courseId) {
      let subscription = /databases/$(database)/documents/users/$(request.auth.uid)/entitlements/subscription;
      let course = /databases/$(database)/documents/users/$(request.auth.uid)/entitlements/$('course_' + courseId);
      return exists(course) || (exists(subscription) && get(subscription).data.expiresAt > request.time);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    match /users/{userId} {
      // A user who is not a member may learn that the document is missing.
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || isSignInCurrent(resource.data));

      match /{collection}/{documentId} {
        allow read: if isOwner(userId) && collection in [
          'adventures', 'blockedMembers', 'certificates', 'challengeJoins', 'children',
          'entitlements', 'progress', 'questions', 'quotas'
        ];
      }

      match /children/{childId} {
        function isValidChild(child) {
          return childId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
            && child.keys().hasOnly(['id', 'userId', 'name', 'birthDate', 'environment', 'createdAt'])
            && child.get('id', childId) == childId
            && child.userId == userId
            && isText(child.name, 40)
            && (child.get('birthDate', null) == null || isCalendarDate(child.birthDate))
            && child.environment in ['bath', 'pool', 'sea']
            && child.get('createdAt', 0) is int;
        }

        // Only deleteChild removes a child. The marker that it leaves cannot be overwritten.
        allow create: if isOwner(userId) && isValidChild(request.resource.data);
        allow update: if isOwner(userId) && !('deletedAt' in resource.data) && isValidChild(request.resource.data);
      }

      match /blockedMembers/{memberId} {
        function isValidBlock(block) {
          return block.keys().hasOnly(['id', 'displayName', 'createdAt'])
            && block.id == memberId
            && memberId != userId
            && isText(block.displayName, 100)
            && block.createdAt is int;
        }

        allow create, update: if isOwner(userId) && isValidBlock(request.resource.data);
        allow delete: if isOwner(userId);
      }

      match /challengeJoins/{eventId} {
        function isValidJoin(join) {
          return join.keys().hasOnly(['eventId', 'userId', 'joinedAt'])
            && join.eventId == eventId
            && join.userId == userId
            && join.joinedAt is int
            && get(/databases/$(database)/documents/events/$(eventId)).data.type == 'challenge';
        }

        allow create, update: if isOwner(userId) && isValidJoin(request.resource.data);
        allow delete: if isOwner(userId);
      }
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['catalog', 'events', 'lessons', 'poolCatalog', 'pools', 'workshops'] && isMember();
    }

    match /courses/{courseId}/lessonContents/{lessonId} {
      allow read: if isMember() && hasCourseAccess(courseId);
    }

    match /coachThreads/{threadId} {
      allow read: if isOwner(resource.data.userId) || isStaff();

      match /messages/{messageId} {
        allow read: if isOwner(resource.data.userId) || isStaff();
      }
    }

    match /testSubmissions/{submissionId} {
      allow read: if isOwner(resource.data.userId) || isStaff();
    }

    match /tickets/{ticketId} {
      allow read: if isOwner(resource.data.userId) || isStaff();
    }

    match /posts/{postId} {
      allow read: if (isMember() && resource.data.hidden == false) || isStaff();

      match /comments/{commentId} {
        allow read: if isStaff() || (isMember() && resource.data.hidden == false
          && get(/databases/$(database)/documents/posts/$(postId)).data.hidden == false);
      }
    }
  }
}
