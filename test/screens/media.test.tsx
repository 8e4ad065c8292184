import '@/app/i18n';
import { createQueryClient } from '@/app/createQueryClient';
import { MediaImage, uploadMedia, useMediaPicker, VideoClipPlayer, type LocalMedia } from '@/features/media';
import { BackendError } from '@/services/backend/BackendError';
import type { PickResult } from '@/services/media-picker/mediaPicker';
import { ServicesContext } from '@/services/services';
import { createSession } from '@/services/session/createSession';
import { SessionContext, type Session } from '@/services/session/session';
import { getThumbnailMediaId, MEDIA_FORMATS } from '@domain/media';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Button } from 'react-native';
import { PICKED_MEDIA } from '../fakes/createFakeMediaPicker';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createdPlayers } from '../fakes/fakeExpoVideo';
import { buildProfile, CHILD_ID, createFamilyServer, USER_ID } from '../support/builders';

const OWN_PREFIX = `users/${USER_ID}/children/${CHILD_ID}/coaching/`;
const CONNECTION_ERROR = new BackendError('unavailable', 'The device is offline');

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  services = await createFakeServices(createFamilyServer(), buildProfile());
  session = createSession(services, USER_ID);
});

function renderInSession(element: ReactElement): void {
  render(
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={createQueryClient()}>{element}</QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

describe('useMediaPicker', () => {
  function PickerHost({ onPicked }: { onPicked: (media: LocalMedia) => void }): ReactElement {
    const target = { purpose: 'coaching', userId: USER_ID, childId: CHILD_ID } as const;
    const { openPicker, dialog } = useMediaPicker({ target, kinds: ['photo', 'video'], onPicked });
    return (
      <>
        <Button title="Attach" onPress={openPicker} />
        {dialog}
      </>
    );
  }

  async function pickMedia(optionLabel: string): Promise<LocalMedia> {
    const onPicked = jest.fn();
    renderInSession(<PickerHost onPicked={onPicked} />);
    fireEvent.press(screen.getByText('Attach'));
    await act(async () => fireEvent.press(screen.getByText(optionLabel)));
    return onPicked.mock.lastCall?.[0];
  }

  test('stores the file in the directory that is deleted with the child', async () => {
    await pickMedia('Choose a photo');

    expect([...services.fileStorage.files.keys()]).toEqual([
      expect.stringMatching(`^${USER_ID}/children/${CHILD_ID}/`),
    ]);
  });

  test('hands over a video with its duration', async () => {
    expect(await pickMedia('Choose a video')).toMatchObject({ kind: 'video', durationSec: 12 });
  });

  test.each<[string, PickResult, RegExp]>([
    ['a denied camera', { status: 'permissionDenied' }, /allow the camera in Settings/],
    ['a long video', { status: 'videoTooLong' }, /longer than 60 seconds/],
    [
      'a large file',
      { status: 'picked', media: { ...PICKED_MEDIA.video, sizeBytes: MEDIA_FORMATS.video.maxSizeBytes + 1 } },
      /too large to send/,
    ],
  ])('explains %s', async (_name, result, expectedText) => {
    services.mediaPicker.nextResults.push(result);

    await pickMedia('Record a video');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('explains a file that cannot be stored', async () => {
    services.fileStorage.importFile = () => Promise.reject(new Error('No space left on device'));

    await pickMedia('Choose a photo');

    expect(screen.getByText(/We couldn’t use that file/)).toBeOnTheScreen();
  });

  test('shows the progress of a compression', async () => {
    services.mediaPicker.pick = (_kind, _source, onProgress) => new Promise(() => onProgress(0.4));

    await pickMedia('Choose a video');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('yields a video that uploadMedia sends with its thumbnail', async () => {
    const media = await pickMedia('Choose a video');

    await uploadMedia(session, media);

    expect([...services.mediaStore.objects.keys()]).toEqual([
      getThumbnailMediaId(media.mediaId),
      media.mediaId,
    ]);
  });
});

test('uploadMedia refuses media that is not on the device', async () => {
  const upload = uploadMedia(session, { mediaId: `${OWN_PREFIX}gone.jpg`, kind: 'photo' });

  await expect(upload).rejects.toMatchObject({ reason: 'mediaMissing' });
});

describe('MediaImage', () => {
  function renderImage(mediaId = `${OWN_PREFIX}photo.jpg`): void {
    renderInSession(<MediaImage mediaId={mediaId} label="Floating" />);
  }

  test('shows an own photo offline after it was shown once', async () => {
    renderImage();
    await screen.findByLabelText('Floating');
    screen.unmount();
    services.mediaStore.failure = CONNECTION_ERROR;

    renderImage();

    expect(await screen.findByLabelText('Floating')).toBeOnTheScreen();
  });

  test('stores no copy of another family’s photo', async () => {
    renderImage('users/other/children/c2/coaching/photo.jpg');

    await screen.findByLabelText('Floating');

    expect(services.fileStorage.files.size).toBe(0);
  });

  test('loads after reconnecting', async () => {
    onlineManager.setOnline(false);
    services.mediaStore.failure = CONNECTION_ERROR;
    renderImage();
    await screen.findByText('Needs connection');

    services.mediaStore.failure = null;
    act(() => onlineManager.setOnline(true));

    expect(await screen.findByLabelText('Floating')).toBeOnTheScreen();
  });
});

test('VideoClipPlayer tries again with a new URL after a playback error', async () => {
  renderInSession(<VideoClipPlayer mediaId={`${OWN_PREFIX}clip.mp4`} label="Floating" />);
  await screen.findByTestId('video-view');
  act(() => createdPlayers.at(-1)?.fail());

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(createdPlayers.at(-1)?.source).toMatch(/signature=2$/));
});
