import type { AgendaEvent, ChallengeJoin } from '@domain/agenda';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { putObject } from '../../functions/src/media/objectStorage';
import { firestore } from '../../functions/src/shared/firestore';
import { FAMILY_LOGIN } from '../logins';
import { SAMPLE_VIDEO_DIRECTORY } from '../sample-media/paths';

const SAMPLE_PLAYBACK_ID = 'sample-stream';
const JOINED_CHALLENGE_ID = 'dev-bubble-week';

function getTimeInDays(dayOffset: number, hours: number, minutes = 0): number {
  return set(addDays(Date.now(), dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

function buildEvents(): AgendaEvent[] {
  const currentHour = startOfHour(Date.now());
  return [
    {
      id: JOINED_CHALLENGE_ID,
      type: 'challenge',
      title: 'Bubble week',
      description: 'Blow bubbles together once a day, in the bath or the pool. A minute is plenty.',
      startsAt: getTimeInDays(-2, 9),
      endsAt: getTimeInDays(2, 20),
      streamPlaybackId: null,
    },
    {
      id: 'dev-open-pool',
      type: 'live',
      title: 'Live from the pool: safe holds',
      description: 'Nora shows the holds from the first course in the water, slowly and from every side.',
      startsAt: currentHour.getTime(),
      endsAt: addHours(currentHour, 2).getTime(),
      streamPlaybackId: SAMPLE_PLAYBACK_ID,
    },
    {
      id: 'dev-first-floats',
      type: 'live',
      title: 'Live Q&A: first floats',
      description:
        'Bring your questions about floating on the belly and the back, and when to loosen your hold.',
      startsAt: getTimeInDays(4, 20),
      endsAt: getTimeInDays(4, 21),
      streamPlaybackId: SAMPLE_PLAYBACK_ID,
    },
    {
      id: 'dev-welcome-call',
      type: 'call',
      title: 'Welcome call for new families',
      description: 'How the route works, what you need at home and how to read your child’s signals.',
      startsAt: getTimeInDays(6, 10, 30),
      endsAt: getTimeInDays(6, 11),
      streamPlaybackId: SAMPLE_PLAYBACK_ID,
    },
    {
      id: 'dev-starfish-challenge',
      type: 'challenge',
      title: 'Five days of starfish',
      description:
        'Try one calm starfish float a day, with your hands right there. Stop while it’s still fun.',
      startsAt: getTimeInDays(8, 9),
      endsAt: getTimeInDays(12, 20),
      streamPlaybackId: null,
    },
    {
      id: 'dev-nervous-swimmers',
      type: 'call',
      title: 'When your child says no',
      description: 'A small call about taking a step back and making the water fun again.',
      startsAt: getTimeInDays(16, 20),
      endsAt: getTimeInDays(16, 20, 45),
      streamPlaybackId: null,
    },
    {
      id: 'dev-seaside',
      type: 'live',
      title: 'Getting ready for the seaside',
      description: 'Waves, cold water and flags: what changes when you leave the pool.',
      startsAt: getTimeInDays(25, 20),
      endsAt: getTimeInDays(25, 21),
      streamPlaybackId: null,
    },
  ];
}

export async function seedAgenda(): Promise<void> {
  const streamVideo = await readFile(path.join(SAMPLE_VIDEO_DIRECTORY, 'back-starfish.mp4'));
  await putObject(`members/${SAMPLE_PLAYBACK_ID}.mp4`, streamVideo, 'video/mp4');

  const { userId } = FAMILY_LOGIN;
  const join: ChallengeJoin = { eventId: JOINED_CHALLENGE_ID, userId, joinedAt: getTimeInDays(-2, 10) };
  const batch = firestore.batch();
  buildEvents().forEach((event) => batch.set(firestore.doc(`events/${event.id}`), event));
  batch.set(firestore.doc(`users/${userId}/challengeJoins/${join.eventId}`), join);
  await batch.commit();
}
