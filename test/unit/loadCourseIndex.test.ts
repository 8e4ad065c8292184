import { loadCourseIndex } from '../../functions/src/ask/loadCourseIndex';
import { loadCatalog } from '../../functions/src/shared/loadCatalog';
import { buildCatalog, buildLesson } from '../support/builders';

jest.mock('../../functions/src/shared/loadCatalog', () => ({ loadCatalog: jest.fn() }));
jest.mock('../../functions/src/shared/firestore', () => ({
  firestore: { collectionGroup: () => ({ get: async () => ({ docs: [] }) }) },
  readDocument: jest.fn(),
}));

function publishVersion(version: string, lessonId: string): void {
  jest
    .mocked(loadCatalog)
    .mockResolvedValue(buildCatalog({ version, lessons: [buildLesson({ id: lessonId })] }));
}

test('reuses the index while the version is unchanged', async () => {
  publishVersion('v1', 'bubbles');

  expect(await loadCourseIndex()).toBe(await loadCourseIndex());
});

test('rebuilds the index after a publish', async () => {
  publishVersion('v1', 'bubbles');
  await loadCourseIndex();

  publishVersion('v2', 'snorkel');

  expect((await loadCourseIndex()).lessons).toMatchObject([{ id: 'snorkel' }]);
});
