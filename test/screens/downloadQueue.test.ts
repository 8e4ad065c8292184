import { getFileSource, getLessonSource } from '@domain/downloads';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { entitlementsCollection } from '@/features/catalog/collections';
import { DownloadQueue } from '@/features/downloads/DownloadQueue';
import { getOfflineVideoUri, readCopyStatus } from '@/features/downloads/savedFiles';
import type { Session } from '@/services/session';
import { createSession } from '@/services/session/createSession';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeServer } from '../fakes/FakeServer';
import {
  buildCourseEntitlement,
  buildLesson,
  buildProfile,
  buildSubscription,
  USER_ID,
} from '../support/builders';
import { deferDownloads, WORKBOOK } from '../support/downloads';

const lesson = buildLesson({ id: 'bubbles' });
const republishedLesson = { ...lesson, videoAssetId: 'courses/bath/corrected.mp4' };
const source = getLessonSource(lesson);
const otherSource = getLessonSource(buildLesson({ id: 'face-in' }));

let services: FakeServices;
let session: Session;
let queue: DownloadQueue;

beforeEach(async () => {
  onlineManager.setOnline(true);
  services = await createFakeServices(new FakeServer(), buildProfile());
  session = createSession(services, USER_ID);
  session.store.put(entitlementsCollection, buildSubscription());
  queue = new DownloadQueue(session);
});

function expireSubscription(): void {
  session.store.put(entitlementsCollection, buildSubscription(1));
}

describe('downloading', () => {
  test('requires the published size', async () => {
    const download = jest.spyOn(services.fileStorage, 'download');

    await queue.enqueue(source);

    expect(download.mock.calls[0][2]).toMatchObject({ expectedSizeBytes: lesson.videoSizeBytes });
  });

  test('downloads once for two requests', async () => {
    const download = jest.spyOn(services.fileStorage, 'download');

    await Promise.all([queue.enqueue(source), queue.enqueue(source)]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('starts a video only when the previous one has finished', async () => {
    const pendingDownloads = deferDownloads(services.fileStorage);

    void queue.enqueue(source);
    void queue.enqueue(otherSource);

    await waitFor(() => expect(pendingDownloads).not.toHaveLength(0));
    expect(pendingDownloads).toHaveLength(1);
    pendingDownloads[0].finish();
    await waitFor(() => expect(pendingDownloads).toHaveLength(2));
  });

  test('does not make a document wait for a video', async () => {
    const pendingDownloads = deferDownloads(services.fileStorage);

    void queue.enqueue(source);
    void queue.enqueue(getFileSource(WORKBOOK));

    await waitFor(() => expect(pendingDownloads).toHaveLength(2));
  });

  test('continues with the next video after a failure', async () => {
    jest.spyOn(services.fileStorage, 'download').mockRejectedValueOnce(new Error('Connection reset'));

    await Promise.allSettled([queue.enqueue(source), queue.enqueue(otherSource)]);

    expect([source, otherSource].map((entry) => readCopyStatus(session, entry))).toEqual([
      'missing',
      'current',
    ]);
  });

  test('reports a disk that fills up during the download', async () => {
    services.fileStorage.download = async () => {
      services.fileStorage.availableBytes = 0;
      throw new Error('No space left on device');
    };

    await expect(queue.enqueue(source)).rejects.toMatchObject({ failure: 'diskFull' });
  });

  test('keeps no file when the cancellation arrives after the last byte', async () => {
    const pendingDownloads = deferDownloads(services.fileStorage);
    const completion = queue.enqueue(source);
    await waitFor(() => expect(pendingDownloads).toHaveLength(1));

    pendingDownloads[0].finish();
    queue.cancel(source.id);

    await expect(completion).rejects.toMatchObject({ failure: 'cancelled' });
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('saves a video that is requested again right after a cancellation', async () => {
    const cancelledCompletion = queue.enqueue(source);
    queue.cancel(source.id);

    await Promise.allSettled([cancelledCompletion, queue.enqueue(source)]);

    expect(readCopyStatus(session, source)).toBe('current');
  });
});

describe('access', () => {
  test('refuses to download a locked lesson', async () => {
    expireSubscription();

    await expect(queue.enqueue(source)).rejects.toMatchObject({ failure: 'locked' });
  });

  test('withholds a saved video offline once the subscription has expired', async () => {
    await queue.enqueue(source);
    onlineManager.setOnline(false);

    expireSubscription();

    expect(await getOfflineVideoUri(session, lesson)).toBeNull();
  });

  test('plays a saved video of an owned course after the subscription has expired', async () => {
    await queue.enqueue(source);
    session.store.put(entitlementsCollection, buildCourseEntitlement(lesson.courseId));

    expireSubscription();

    expect(await getOfflineVideoUri(session, lesson)).toMatch(/^file:/);
  });

  test('gives another account on the device no saved video', async () => {
    await queue.enqueue(source);
    const otherSession = createSession(services, 'other');
    otherSession.store.put(entitlementsCollection, buildSubscription());

    expect(await getOfflineVideoUri(otherSession, lesson)).toBeNull();
  });
});

describe('a saved video', () => {
  beforeEach(() => queue.enqueue(source));

  test('counts as missing once its file has gone', async () => {
    services.fileStorage.files.clear();

    await getOfflineVideoUri(session, lesson);

    expect(readCopyStatus(session, source)).toBe('missing');
  });

  test('gives way to its republished version while online', async () => {
    expect(await getOfflineVideoUri(session, republishedLesson)).toBeNull();
  });

  test('still plays offline after it was republished', async () => {
    onlineManager.setOnline(false);

    expect(await getOfflineVideoUri(session, republishedLesson)).toMatch(/^file:/);
  });

  test('is replaced by the download of its new version', async () => {
    await queue.enqueue(getLessonSource(republishedLesson));

    expect([...services.fileStorage.files.values()]).toEqual([expect.stringContaining('corrected.mp4')]);
  });

  test('stays when the download of its new version fails', async () => {
    services.fileStorage.downloadFailure = new Error('Connection reset');

    await expect(queue.enqueue(getLessonSource(republishedLesson))).rejects.toThrow();

    expect(services.fileStorage.files.size).toBe(1);
  });
});
