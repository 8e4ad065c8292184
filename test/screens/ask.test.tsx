import { DAILY_QUESTION_LIMIT, type AskQuestionRequest, type Question } from '@domain/ask';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { askTranslations } from '@/features/ask/translations';
import { BackendError } from '@/services/backend/BackendError';
import { buildQuestion, buildQuota } from '../support/askBuilders';
import { DAY_MS, USER_ID } from '../support/builders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'paddlekin://',
  openURL: jest.fn(),
}));

const QUOTA_PATH = `users/${USER_ID}/quotas/questions`;
const QUESTION_TEXT = 'How do we blow bubbles?';
const ANSWER_TEXT = 'Pretend to blow out candles.';

async function renderAsk(answer: Partial<Question> = {}, options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  const askQuestion = jest.fn(({ questionId, text }: AskQuestionRequest) =>
    buildQuestion({ id: questionId!, text, ...answer }),
  );
  app.server.functions.askQuestion = askQuestion;
  await app.navigate('Tabs', { screen: 'Ask' });
  return { ...app, askQuestion };
}

function getInput() {
  return screen.getByLabelText('Ask about Mila');
}

function sendQuestion(text: string): void {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send question' }));
}

test('an answer shows with its lesson link and empties the input', async () => {
  await renderAsk();

  sendQuestion(QUESTION_TEXT);

  expect(await screen.findByRole('link', { name: /^Blowing bubbles/ })).toBeOnTheScreen();
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

test('a suggested question is sent with one tap', async () => {
  const { askQuestion } = await renderAsk();

  fireEvent.press(screen.getByText('How warm should the pool be?'));

  await screen.findByText(ANSWER_TEXT);
  expect(askQuestion.mock.calls[0][0]).toMatchObject({
    text: 'How warm should the pool be?',
    childId: 'mila',
  });
});

test('a preview says that the lesson is locked', async () => {
  await renderAsk({ isPreview: true }, { entitlements: [] });

  sendQuestion(QUESTION_TEXT);

  expect(await screen.findByText(/^This lesson is locked/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^Blowing bubbles, Locked/ })).toBeOnTheScreen();
});

test('an unanswered question offers Coaching', async () => {
  const app = await renderAsk({ kind: 'noMatch', lessonIds: [] });
  sendQuestion('Which car seat is best?');

  fireEvent.press(await screen.findByRole('link', { name: /Ask your coach/ }));

  await waitFor(() => expect(app.getRouteName()).toMatch(/^Coach/));
});

test('a question of 501 characters is not sent', async () => {
  const { askQuestion } = await renderAsk();

  sendQuestion('x'.repeat(501));

  expect(screen.getByText('Please keep your question to 500 characters.')).toBeOnTheScreen();
  expect(askQuestion).not.toHaveBeenCalled();
});

test('a failed send keeps the text across a restart', async () => {
  const app = await renderAsk();
  await app.setOnline(false);
  sendQuestion(QUESTION_TEXT);
  await screen.findByText(/We can’t reach Paddlekin/);

  await app.relaunch();
  await app.navigate('Tabs', { screen: 'Ask' });

  expect(getInput()).toHaveDisplayValue(QUESTION_TEXT);
});

test('a retry reuses the questionId of the failed send', async () => {
  const { askQuestion } = await renderAsk();
  askQuestion.mockImplementationOnce(() => {
    throw new BackendError('deadline-exceeded', 'No response');
  });
  sendQuestion(QUESTION_TEXT);
  await screen.findByText(/We can’t reach Paddlekin/);
  await screen.findByText('What would you like to know?');

  sendQuestion(QUESTION_TEXT);

  await screen.findByText(ANSWER_TEXT);
  expect(askQuestion.mock.calls[1][0]).toEqual(askQuestion.mock.calls[0][0]);
});

test('the remaining questions follow the stored quota', async () => {
  await renderAsk(
    {},
    { prepare: ({ server }) => server.set(QUOTA_PATH, buildQuota(DAILY_QUESTION_LIMIT - 1)) },
  );

  expect(await screen.findByText('1 question left today')).toBeOnTheScreen();
});

test('an emergency offers the call offline with the quota spent', async () => {
  const app = await renderAsk(
    {},
    { prepare: ({ server }) => server.set(QUOTA_PATH, buildQuota(DAILY_QUESTION_LIMIT)) },
  );
  await app.setOnline(false);
  sendQuestion('help she is not breathing');

  fireEvent.press(await screen.findByRole('button', { name: 'Call 112' }));

  expect(openURL).toHaveBeenCalledWith('tel:112');
});

test('an emergency longer than the limit still gets its advice', async () => {
  await renderAsk({ kind: 'emergency' });

  sendQuestion(`${'We went to the pool. '.repeat(30)}Now I cannot wake him.`);

  expect(await screen.findByText('This may be an emergency')).toBeOnTheScreen();
});

test('an emergency longer than the limit is not sent in truncated form', async () => {
  const { askQuestion } = await renderAsk();

  sendQuestion(`${'We went to the pool. '.repeat(30)}Now I cannot wake him.`);

  await screen.findByText('This may be an emergency');
  expect(askQuestion).not.toHaveBeenCalled();
});

test('emergency advice ends the conversation while an earlier question is pending', async () => {
  const { server } = await renderAsk();
  server.functions.askQuestion = () => new Promise(() => {});
  sendQuestion(QUESTION_TEXT);
  await screen.findByText(askTranslations.searching);

  sendQuestion('help she is not breathing');

  expect(await screen.findByRole('link', { name: askTranslations.notAnEmergency })).toBeOnTheScreen();
  expect(screen.queryByText(askTranslations.searching)).toBeNull();
});

test('an earlier answer is readable after an offline restart', async () => {
  const question = buildQuestion({ createdAt: Date.now() - 2 * DAY_MS });
  const app = await renderApp({
    prepare: ({ server }) => server.set(`users/${USER_ID}/questions/${question.id}`, question),
  });
  await app.setOnline(false);
  await app.relaunch();
  await app.navigate('AskHistory');

  fireEvent.press(screen.getByText(QUESTION_TEXT));

  expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
});

describe('the water-safety page', () => {
  test('opens offline without any entitlement', async () => {
    const app = await renderApp({ entitlements: [] });
    await app.setOnline(false);

    await app.navigate('Safety');

    expect(screen.getByText('Give five rescue breaths')).toBeOnTheScreen();
  });

  test('comes before the first lesson only', async () => {
    const app = await renderApp();
    await app.navigate('Lesson', { lessonId: 'bubbles' });
    fireEvent.press(await screen.findByRole('button', { name: /stay within reach/ }));
    await app.relaunch();

    await app.navigate('Lesson', { lessonId: 'face-in' });

    expect(app.getRouteName()).toBe('Lesson');
  });

  test('names the number when the device cannot call', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    await (await renderApp()).navigate('Safety');

    fireEvent.press(screen.getByRole('button', { name: 'Call 112' }));

    expect(await screen.findByText(/Dial 112 on any phone/)).toBeOnTheScreen();
  });
});
