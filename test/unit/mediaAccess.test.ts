import type { MediaKind, MediaScope } from '@domain/media';
import {
  canReadMedia,
  canRemoveMedia,
  canUploadMedia,
  type MediaAccessFacts,
  type MediaUser,
} from '@domain/mediaAccess';

const USERS: MediaUser[] = [
  { userId: 'owner', isStaff: false },
  { userId: 'otherParent', isStaff: false },
  { userId: 'staff', isStaff: true },
];
const ALL_USER_IDS = USERS.map((user) => user.userId);

type Purpose = MediaScope['purpose'];

function buildScope(purpose: Purpose): MediaScope {
  return { purpose, userId: 'owner', childId: 'c1', postId: 'p1', courseId: 'k1' } as MediaScope;
}

function getAllowedUserIds(isAllowed: (user: MediaUser) => boolean): string[] {
  return USERS.filter(isAllowed).map((user) => user.userId);
}

test.each<[Purpose, MediaAccessFacts, string[]]>([
  ['members', {}, ALL_USER_IDS],
  ['course', { hasCourseAccess: true }, ALL_USER_IDS],
  ['course', { hasCourseAccess: false }, []],
  ['adventure', {}, ['owner']],
  ['coaching', {}, ['owner', 'staff']],
  ['finalTest', {}, ['owner', 'staff']],
  ['diploma', {}, ['owner', 'staff']],
  ['post', { postState: 'visible' }, ALL_USER_IDS],
  ['post', { postState: 'hidden' }, ['staff']],
  ['post', { postState: 'absent' }, ['owner']],
])('%s media with %j is readable by %j', (purpose, facts, expectedUserIds) => {
  expect(getAllowedUserIds((user) => canReadMedia(user, buildScope(purpose), facts))).toEqual(
    expectedUserIds,
  );
});

test.each<[Purpose, MediaKind, string[]]>([
  ['members', 'photo', []],
  ['course', 'video', []],
  ['diploma', 'photo', []],
  ['adventure', 'photo', ['owner']],
  ['adventure', 'video', []],
  ['coaching', 'video', ['owner', 'staff']],
  ['finalTest', 'video', ['owner']],
  ['post', 'photo', ['owner']],
  ['post', 'video', []],
])('%s media of kind %s is uploadable by %j', (purpose, kind, expectedUserIds) => {
  expect(getAllowedUserIds((user) => canUploadMedia(user, buildScope(purpose), kind))).toEqual(
    expectedUserIds,
  );
});

test.each<[Purpose, MediaAccessFacts, string[]]>([
  ['members', {}, []],
  ['course', { hasCourseAccess: true }, []],
  ['coaching', {}, []],
  ['finalTest', {}, []],
  ['diploma', {}, []],
  ['adventure', {}, ['owner']],
  ['post', { postState: 'absent' }, ['owner']],
  ['post', { postState: 'visible' }, []],
  ['post', { postState: 'hidden' }, []],
])('%s media with %j is removable by %j', (purpose, facts, expectedUserIds) => {
  expect(getAllowedUserIds((user) => canRemoveMedia(user, buildScope(purpose), facts))).toEqual(
    expectedUserIds,
  );
});
