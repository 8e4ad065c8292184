import type { AssessTestRequest, AttemptReference, TestSubmission } from '@domain/finalTest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { BackendError } from '@/services/backend/BackendError';
import { buildClip, buildSubmission } from '../support/finalTestBuilders';
import { renderApp, type TestApp } from '../support/renderApp';

function buildQueueEntry(name: string, submittedAt: number): TestSubmission {
  return buildSubmission({
    childId: name,
    attemptId: name,
    diplomaName: name,
    submittedAt,
    clips: [buildClip('backFloat')],
  });
}

async function openQueue(submissions = [buildQueueEntry('Finn', 1)]): Promise<TestApp> {
  const app = await renderApp({ profile: { role: 'staff' } });
  const { server } = app;

  function updateSubmission({ childId }: AttemptReference, fields: Partial<TestSubmission>): void {
    server.set(`testSubmissions/${childId}`, { ...server.get(`testSubmissions/${childId}`), ...fields });
  }

  submissions.forEach((submission) => server.set(`testSubmissions/${submission.childId}`, submission));
  server.functions.startTestReview = (request: AttemptReference) =>
    updateSubmission(request, { status: 'inReview' });
  server.functions.assessTest = ({ assessment, ...attempt }: AssessTestRequest) =>
    updateSubmission(attempt, { status: assessment.verdict, feedback: assessment.feedback });
  await app.navigate('Staff');
  fireEvent.press(screen.getByRole('tab', { name: /Tests/ }));
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openReview(): Promise<TestApp> {
  const app = await openQueue();
  await pressButton(/Finn/);
  await screen.findByText('In review');
  return app;
}

function enterFeedback(feedback: string): void {
  fireEvent.changeText(screen.getByLabelText('Feedback for the parent'), feedback);
}

test('lists the oldest submission first', async () => {
  await openQueue([buildQueueEntry('Finn', 2), buildQueueEntry('Lena', 1)]);

  const names = await screen.findAllByText(/^(Finn|Lena)$/);

  expect(names.map((name) => name.props.children)).toEqual(['Lena', 'Finn']);
});

test('counts the submissions beyond the first page', async () => {
  await openQueue(Array.from({ length: 45 }, (_, index) => buildQueueEntry(`Child${index}`, index)));

  expect(await screen.findByText('45 to review')).toBeOnTheScreen();
});

test('loads the next 20 submissions at the end of the list', async () => {
  await openQueue(Array.from({ length: 45 }, (_, index) => buildQueueEntry(`Child${index}`, index)));

  fireEvent(await screen.findByText('45 to review'), 'endReached');

  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(40));
});

test('requires feedback for a retry', async () => {
  await openReview();

  await pressButton('Needs retry');

  expect(screen.getByText('Tell the parent what to film again.')).toBeOnTheScreen();
});

test('sends a retry with its feedback and empties the queue', async () => {
  const app = await openReview();
  enterFeedback('Count to ten.');

  await pressButton('Needs retry');

  await screen.findByText('All caught up');
  expect(app.server.get('testSubmissions/Finn')).toMatchObject({
    status: 'needsRetry',
    feedback: 'Count to ten.',
  });
});

test('warns of an unwatched clip before a pass', async () => {
  await openReview();

  await pressButton('Pass');

  expect(screen.getByText('You haven’t watched one of the clips.')).toBeOnTheScreen();
});

test('keeps the feedback when the card is closed and opened', async () => {
  await openReview();
  enterFeedback('Lovely floats.');

  await pressButton(/Finn/);
  await pressButton(/Finn/);

  expect(screen.getByLabelText('Feedback for the parent')).toHaveDisplayValue('Lovely floats.');
});

test('explains that another reviewer was first', async () => {
  const app = await openReview();
  app.server.functions.assessTest = () => {
    throw new BackendError('failed-precondition', 'The attempt has a verdict', 'notPending');
  };

  await pressButton('Pass');
  await pressButton('Award diploma');

  expect(await screen.findByText(/already been assessed/)).toBeOnTheScreen();
});
