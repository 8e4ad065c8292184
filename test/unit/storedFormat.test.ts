import { readFileSync } from 'node:fs';
import { readProgress } from '@/features/progress/localProgress';
import type { Services } from '@/services/services';
import { createSession } from '@/services/session/createSession';
import { createMemoryDatabase } from '../fakes/createMemoryDatabase';
import { buildCatalog, buildChild, CHILD_ID, USER_ID } from '../support/builders';

describe.each(['1.0.0'])('a database written by release %s', (version) => {
  async function openSession() {
    const database = await createMemoryDatabase(
      readFileSync(`test/fixtures/database-${version}.sql`, 'utf8'),
    );
    return createSession({ database } as Services, USER_ID);
  }

  test('keeps its children', async () => {
    const { store } = await openSession();

    expect(store.list({ name: 'children' })).toEqual([buildChild({ birthDate: '2024-09-12' })]);
  });

  test('keeps its sent and unsent progress', async () => {
    const progress = readProgress(await openSession(), CHILD_ID, buildCatalog());

    expect(progress).toMatchObject({
      lessons: { bubbles: { positionSec: 130 } },
      beads: { face: { state: 'earned' } },
    });
  });
});
