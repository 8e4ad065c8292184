import { getMessagesPath, getThreadPath, type CoachMessage } from '@domain/coaching';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { BackendError } from '@/services/backend/BackendError';
import { CHILD_ID, USER_ID } from '../support/builders';
import { buildThreadDocuments } from '../support/coachingBuilders';
import type { TestApp } from '../support/renderApp';
import { renderCoaching, storeMessage } from '../support/renderCoaching';

const KEY = { userId: USER_ID, childId: CHILD_ID };
const ANSWERED_MESSAGES: Partial<CoachMessage>[] = [{}, { senderRole: 'staff', text: 'Try a lower hold.' }];

async function openThread(messages: Partial<CoachMessage>[] = []): Promise<TestApp> {
  const app = await renderCoaching(messages.length > 0 ? buildThreadDocuments(KEY, messages) : []);
  await app.navigate('CoachThread', KEY);
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(/^Write /), text);
}

async function attachMedia(kind: 'photo' | 'video'): Promise<void> {
  await pressButton('Add a photo or video');
  await pressButton(`Choose a ${kind}`);
  await screen.findByText(/ready to send$/);
}

describe('sending', () => {
  test('shows a text message as sent', async () => {
    await openThread();
    await typeMessage('Is she ready?');

    await pressButton('Send');

    expect(await screen.findByText(/^Sent · /)).toBeOnTheScreen();
  });

  test.each([
    [0, 'Write a message or add a photo or video.'],
    [2001, 'Use at most 2000 characters.'],
  ])('rejects text of length %i', async (length, expectedError) => {
    await openThread();
    await typeMessage('a'.repeat(length));

    await pressButton('Send');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('shows upload progress', async () => {
    const app = await openThread();
    app.services.mediaStore.upload = (_file, onProgress) => new Promise(() => onProgress(0.64));
    await attachMedia('photo');

    await pressButton('Send');

    expect(await screen.findByText('Sending · 64%')).toBeOnTheScreen();
  });

  test('removes a sent video from the device', async () => {
    const app = await openThread();
    await attachMedia('video');

    await pressButton('Send');

    await waitFor(() => expect(app.services.fileStorage.files.size).toBe(0));
    expect(app.services.mediaStore.objects.size).toBe(2);
  });

  test('shows one sent message when only the response is lost', async () => {
    const app = await openThread();
    app.server.functions.sendCoachMessage = (request, callerId) => {
      storeMessage(app.server, request, callerId);
      throw new BackendError('deadline-exceeded', 'No response');
    };
    await typeMessage('Is she ready?');

    await pressButton('Send');

    await screen.findByText(/^Sent · /);
    expect(screen.getAllByText('Is she ready?')).toHaveLength(1);
    expect(app.session.outbox.list()).toEqual([]);
  });
});

test('emergency advice stays after the message is sent', async () => {
  await openThread([{ text: 'She is not breathing and her lips are blue' }]);

  expect(await screen.findByRole('button', { name: /112/ })).toBeOnTheScreen();
});

describe('a failed photo message', () => {
  async function failPhotoMessage(): Promise<TestApp> {
    const app = await openThread();
    await attachMedia('photo');
    await app.setOnline(false);
    await pressButton('Send');
    await screen.findByText('Not sent. Your photo is saved.');
    return app;
  }

  test('is sent by a retry after a restart', async () => {
    const app = await failPhotoMessage();
    await app.setOnline(true);
    await app.relaunch();
    await app.navigate('CoachThread', KEY);

    await pressButton('Retry');

    await screen.findByText(/^Sent · /);
    expect(app.server.query({ path: getMessagesPath(KEY) })).toMatchObject([{ media: { kind: 'photo' } }]);
  });

  test('is deleted with its file', async () => {
    const app = await failPhotoMessage();
    await pressButton('Delete unsent message');

    await pressButton('Delete');

    await waitFor(() => expect(app.services.fileStorage.files.size).toBe(0));
    expect(app.session.outbox.list()).toEqual([]);
  });
});

describe('the draft', () => {
  test('outlasts a restart with its photo', async () => {
    const app = await openThread();
    await typeMessage('Half a thought');
    await attachMedia('photo');

    await app.relaunch();
    await app.navigate('CoachThread', KEY);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    expect(screen.getByText('Photo ready to send')).toBeOnTheScreen();
  });

  test('asks before leaving while its video is being compressed', async () => {
    const app = await openThread();
    app.services.mediaPicker.pick = (_kind, _source, onProgress) => new Promise(() => onProgress(0));
    await pressButton('Add a photo or video');
    await pressButton('Choose a video');
    await screen.findByRole('button', { name: 'Add a photo or video', disabled: true });
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('gains a question from Ask without losing its text', async () => {
    const app = await openThread();
    await typeMessage('First');
    await pressButton('Back');

    await app.navigate('Coaching', { draftText: 'Second' });

    expect(await screen.findByDisplayValue(/^First\sSecond$/)).toBeOnTheScreen();
  });

  test('shows emergency advice before it is sent', async () => {
    await openThread();

    await typeMessage('She is not breathing and her lips are blue');

    expect(await screen.findByRole('button', { name: /112/ })).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('shows an unread reply on Home', async () => {
    await renderCoaching(buildThreadDocuments(KEY, ANSWERED_MESSAGES));

    expect(await screen.findByText('1 new reply')).toBeOnTheScreen();
  });

  test('shows an unread reply in More', async () => {
    const app = await renderCoaching(buildThreadDocuments(KEY, ANSWERED_MESSAGES));

    await app.navigate('More');

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });

  test('marks an opened thread read on the server', async () => {
    const app = await openThread(ANSWERED_MESSAGES);

    await waitFor(() => expect(app.server.get(getThreadPath(KEY))).toMatchObject({ readReplyCount: 1 }));
  });

  test('shows an opened thread after an offline restart', async () => {
    const app = await openThread(ANSWERED_MESSAGES);
    await screen.findByText('Try a lower hold.');
    await app.setOnline(false);

    await app.relaunch();
    await app.navigate('CoachThread', KEY);

    expect(await screen.findByText('Try a lower hold.')).toBeOnTheScreen();
  });

  test('loads a thread of 1,000 messages one page at a time', async () => {
    await openThread(Array.from({ length: 1000 }, () => ({})));
    await screen.findByText('Message 1000.');
    const getListedMessages = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!.props.data;
    expect(getListedMessages()).toHaveLength(30);

    await pressButton('Load earlier messages');

    await waitFor(() => expect(getListedMessages()).toHaveLength(60));
  });

  test('explains a failure to load earlier messages', async () => {
    const app = await openThread(Array.from({ length: 31 }, () => ({})));
    await screen.findByText('Message 31.');
    await app.setOnline(false);

    await pressButton('Load earlier messages');

    expect(await screen.findByText(/We couldn’t load them/)).toBeOnTheScreen();
  });
});
