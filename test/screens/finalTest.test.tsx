import type { SubmitTestRequest, TestSubmission } from '@domain/finalTest';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackendError } from '@/services/backend/BackendError';
import { buildChild, CHILD_ID, USER_ID } from '../support/builders';
import { buildClip, buildSubmission } from '../support/finalTestBuilders';
import { renderApp, type TestApp } from '../support/renderApp';

const SUBMISSION_PATH = `testSubmissions/${USER_ID}.${CHILD_ID}`;
const SUBMITTED_CLIPS = [buildClip('frontFloat'), buildClip('backFloat')];
const RETRY_VERDICT = { status: 'needsRetry', feedback: 'Count to ten.', reviewerName: 'Nora' } as const;

function writeSubmission({ server }: TestApp, overrides: Partial<TestSubmission>): TestSubmission | null {
  server.set(SUBMISSION_PATH, buildSubmission({ userId: USER_ID, clips: SUBMITTED_CLIPS, ...overrides }));
  return server.get(SUBMISSION_PATH);
}

async function openFinalTest(
  submission?: Partial<TestSubmission>,
  children = [buildChild()],
): Promise<TestApp> {
  const app = await renderApp({
    children,
    prepare: (preparedApp) => void (submission && writeSubmission(preparedApp, submission)),
  });
  app.server.functions.checkDiplomaName = () => ({ unsupportedCharacters: [] });
  app.server.functions.submitTest = (request: SubmitTestRequest) => writeSubmission(app, request);
  await app.navigate('FinalTest');
  await screen.findByText('Float on the back');
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function chooseClip(title: string): Promise<void> {
  await pressButton(`Choose a video: ${title}`);
  await screen.findByRole('button', { name: `Watch the clip: ${title}` });
}

async function chooseAllClips(): Promise<void> {
  await chooseClip('Float on the belly');
  await chooseClip('Float on the back');
}

async function replaceBackFloatClip(): Promise<void> {
  await pressButton(/^Float on the back/);
  await pressButton('Replace clip: Float on the back');
  await pressButton('Choose a video');
}

async function submitTest(): Promise<void> {
  await pressButton('Submit for review');
  await pressButton('Confirm and send');
}

function listLocalVideos({ services }: TestApp): string[] {
  return [...services.fileStorage.files.keys()].filter((path) => path.endsWith('.mp4'));
}

test('blocks submitting and highlights only the exercise without a clip', async () => {
  await openFinalTest();
  await chooseClip('Float on the belly');

  await pressButton('Submit for review');

  expect(screen.getByRole('button', { name: /Clip missing/ })).toHaveTextContent(/Float on the back/);
  expect(screen.queryByText('Name on the diploma')).toBeNull();
});

test('keeps the draft after a restart', async () => {
  const app = await openFinalTest();
  await chooseClip('Float on the belly');

  await app.relaunch();
  await app.navigate('FinalTest');

  expect(await screen.findByText('1 of 2 clips ready')).toBeOnTheScreen();
});

test('deletes the file of a replaced draft clip', async () => {
  const app = await openFinalTest();
  await chooseAllClips();
  const replacedPath = listLocalVideos(app)[1];

  await replaceBackFloatClip();

  await waitFor(() => expect(listLocalVideos(app)).not.toContain(replacedPath));
});

test('submits the clips with the confirmed name', async () => {
  const app = await openFinalTest();
  await chooseAllClips();

  await pressButton('Submit for review');
  fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Mila de Wit');
  await pressButton('Confirm and send');

  await screen.findByText('Submitted');
  expect(app.server.get(SUBMISSION_PATH)).toMatchObject({
    diplomaName: 'Mila de Wit',
    clips: [{ exerciseKey: 'frontFloat' }, { exerciseKey: 'backFloat' }],
  });
});

test('deletes the draft files when another device submits', async () => {
  const app = await openFinalTest();
  await chooseClip('Float on the belly');

  await act(async () => writeSubmission(app, { status: 'submitted' }));

  await waitFor(() => expect(listLocalVideos(app)).toEqual([]));
});

test('asks for another spelling before uploading', async () => {
  const app = await openFinalTest();
  app.server.functions.checkDiplomaName = () => ({ unsupportedCharacters: ['李'] });
  await chooseAllClips();

  await submitTest();

  expect(await screen.findByText(/Please enter another spelling.*李/)).toBeOnTheScreen();
  expect(app.services.mediaStore.objects.size).toBe(0);
});

test('submits the same draft after a failed upload', async () => {
  const app = await openFinalTest();
  await chooseAllClips();
  app.services.mediaStore.failure = new BackendError('unavailable', 'The upload failed');
  await submitTest();
  await screen.findByText(/We can’t reach Paddlekin/);
  app.services.mediaStore.failure = null;

  await submitTest();

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('offers no way to change a submitted clip', async () => {
  await openFinalTest({ status: 'inReview' });

  await pressButton(/^Float on the back/);

  expect(screen.queryByRole('button', { name: /Replace clip|Submit for review/ })).toBeNull();
});

test('labels a retry verdict "Needs retry"', async () => {
  await openFinalTest(RETRY_VERDICT);

  expect(screen.getByText('Needs retry')).toBeOnTheScreen();
});

test('becomes a draft that keeps the feedback once a clip is replaced', async () => {
  await openFinalTest(RETRY_VERDICT);

  await replaceBackFloatClip();

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(screen.getByText('Count to ten.')).toBeOnTheScreen();
});

test('resubmits the kept clip with the replacement', async () => {
  const app = await openFinalTest(RETRY_VERDICT);
  await replaceBackFloatClip();
  await screen.findByText('Draft');

  await submitTest();

  await screen.findByText('Submitted');
  expect(app.server.get<TestSubmission>(SUBMISSION_PATH)?.clips).toMatchObject([
    SUBMITTED_CLIPS[0],
    { exerciseKey: 'backFloat', media: { durationSec: 12 } },
  ]);
});

describe('while a replacement clip is being compressed', () => {
  beforeEach(async () => {
    const { services } = await openFinalTest(RETRY_VERDICT, [
      buildChild(),
      buildChild({ id: 'teun', name: 'Teun', createdAt: Date.now() }),
    ]);
    services.mediaPicker.pick = (_kind, _source, onProgress) => new Promise(() => onProgress(0));
    await replaceBackFloatClip();
    await screen.findByRole('button', { name: /^Replace clip/, busy: true });
    await pressButton('Close');
  });

  test('the test cannot be submitted', () => {
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });

  test('the child cannot be switched', () => {
    expect(screen.getByRole('button', { name: 'Mila, switch child' })).toBeDisabled();
  });

  test('leaving needs confirmation', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
