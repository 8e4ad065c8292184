import type { VerifyResetCodeResponse } from '@domain/passwordReset';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import {
  createEmail,
  deliverEvents,
  formatInstant,
  listUserIds,
  waitForResetCode,
  waitForValue,
} from '../support/accountData';
import {
  auth,
  callFunction,
  createAccount,
  createClient,
  createMember,
  expectRefusal,
  listMail,
  signIn,
} from '../support/emulators';
// Imported after the helpers above, which point the Admin SDK at the emulators.
import { getResetStateRef } from '../../functions/src/account/password-reset/resetState';

const NEW_PASSWORD = 'a-new-password';
const guest = createClient();

function requestCode(email: string): Promise<unknown> {
  return callFunction(guest, 'requestResetCode', { email });
}

async function receiveCode(email: string, mailIndex = 0): Promise<string> {
  await requestCode(email);
  return waitForResetCode(email, mailIndex);
}

/** Requests a code for an address that receives no mail, and waits until the server has stored it. */
async function issueUnsentCode(email: string): Promise<void> {
  await requestCode(email);
  await waitForValue(
    'A stored code',
    async () => (await getResetStateRef(email).get()).get('code') ?? undefined,
  );
}

function verifyCode(email: string, code: string): Promise<VerifyResetCodeResponse> {
  return callFunction(guest, 'verifyResetCode', { email, code });
}

function setPassword(email: string, resetToken: string): Promise<unknown> {
  return callFunction(guest, 'resetPassword', { email, resetToken, password: NEW_PASSWORD });
}

async function completeReset(email: string): Promise<string> {
  const { resetToken } = await verifyCode(email, await receiveCode(email));
  await setPassword(email, resetToken);
  return resetToken;
}

function getOtherCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Runs the calls concurrently, and returns each refusal's reason or `accepted`, sorted. */
async function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'accepted' : result.reason.details?.reason))
    .sort();
}

describe('requesting a code', () => {
  test('responds the same for a member and an unknown address, up to the rate limit', async () => {
    async function requestFourTimes(email: string): Promise<unknown[]> {
      const responses = [];
      for (let count = 0; count < 4; count++)
        responses.push(await requestCode(email).catch((error) => error.details));
      return responses;
    }
    const expectedResponses = [null, null, null, { reason: 'tooManyRequests' }];

    expect(await requestFourTimes((await createAccount()).email)).toEqual(expectedResponses);
    expect(await requestFourTimes(createEmail())).toEqual(expectedResponses);
  });

  test('sends no mail to a user who registered directly with Firebase', async () => {
    const email = createEmail();
    await createUserWithEmailAndPassword(createClient().auth, email, 'not-a-member');

    await issueUnsentCode(email);

    // A mail for this request would have arrived before the mail for a later one.
    await receiveCode((await createAccount()).email);
    expect(await listMail(email)).toEqual([]);
  });

  test('stores neither the code nor the address', async () => {
    const { email } = await createAccount();

    const code = await receiveCode(email);

    const storedState = JSON.stringify((await getResetStateRef(email).get()).data());
    expect(storedState).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });
});

describe('verifying a code', () => {
  test('accepts a code pasted with spaces', async () => {
    const { email } = await createAccount();
    const code = await receiveCode(email);

    await expect(verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).resolves.toHaveProperty(
      'resetToken',
    );
  });

  test('refuses an expired code', async () => {
    const { email } = await createAccount();
    const code = await receiveCode(email);
    await getResetStateRef(email).update({ 'code.expiresAt': Date.now() - 1 });

    await expectRefusal(verifyCode(email, code), 'codeExpired');
  });

  test('accepts a code once under concurrent calls', async () => {
    const { email } = await createAccount();
    const code = await receiveCode(email);

    expect(await collectOutcomes([verifyCode(email, code), verifyCode(email, code)])).toEqual([
      'accepted',
      'codeExpired',
    ]);
  });

  test('allows only the fifth attempt of three concurrent ones that follow four', async () => {
    const { email } = await createAccount();
    const wrongCode = getOtherCode(await receiveCode(email));
    for (let count = 0; count < 4; count++)
      await expectRefusal(verifyCode(email, wrongCode), 'codeIncorrect');

    const outcomes = await collectOutcomes(Array.from({ length: 3 }, () => verifyCode(email, wrongCode)));

    expect(outcomes).toEqual(['codeAttemptsExhausted', 'codeAttemptsExhausted', 'codeIncorrect']);
  });

  test('refuses the right code after five attempts', async () => {
    const { email } = await createAccount();
    const code = await receiveCode(email);
    await getResetStateRef(email).update({ attemptCount: 5 });

    await expectRefusal(verifyCode(email, code), 'codeAttemptsExhausted');
  });

  test('refuses a guess for an unknown address as it does for a member', async () => {
    const email = createEmail();
    await issueUnsentCode(email);
    // No guess matches this hash, so the test does not depend on the random code.
    await getResetStateRef(email).update({ 'code.hash': '0'.repeat(64) });

    await expectRefusal(verifyCode(email, '123456'), 'codeIncorrect');
  });
});

describe('setting the password', () => {
  test('gives a buyer a first password that works at once', async () => {
    const email = createEmail();
    await deliverEvents({
      type: 'course.bought',
      timestamp: formatInstant(),
      data: { email, courseId: 'first-course' },
    });
    const [userId] = await listUserIds(email);

    await completeReset(email);

    const buyer = await signIn({ userId, email, password: NEW_PASSWORD, displayName: '' });
    await expect(callFunction(buyer, 'updateDisplayName', { displayName: 'Sam' })).resolves.toBeNull();
  });

  test('revokes an earlier sign-in', async () => {
    const member = await createMember();

    await completeReset(member.email);

    await expect(callFunction(member, 'updateDisplayName', { displayName: 'Sam' })).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('accepts a token once', async () => {
    const { email } = await createAccount();
    const resetToken = await completeReset(email);

    await expectRefusal(setPassword(email, resetToken), 'codeExpired');
  });

  test("refuses another member's token", async () => {
    const [account, otherAccount] = await Promise.all([createAccount(), createAccount()]);
    await verifyCode(account.email, await receiveCode(account.email));
    const { resetToken } = await verifyCode(otherAccount.email, await receiveCode(otherAccount.email));

    await expectRefusal(setPassword(account.email, resetToken), 'codeExpired');
  });

  test('returns the address to the member when another user holds it in Firebase Auth', async () => {
    const account = await createAccount();
    await auth.deleteUser(account.userId);
    await createUserWithEmailAndPassword(createClient().auth, account.email, 'not-the-member');

    await completeReset(account.email);

    const member = await signIn({ ...account, password: NEW_PASSWORD });
    expect(member.auth.currentUser?.uid).toBe(account.userId);
  });
});
