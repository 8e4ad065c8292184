import {
  MAX_RESET_ATTEMPT_COUNT,
  RESET_CODE_LIFETIME_MS,
  verifyResetCodeSchema,
  type VerifyResetCodeResponse,
} from '@domain/passwordReset';
import type { HttpsError } from 'firebase-functions/https';
import { randomBytes } from 'node:crypto';
import { createRefusal, definePublicCallable } from '../../shared/defineCallable';
import { updateWithPrecondition } from '../../shared/updateWithPrecondition';
import {
  getResetStateRef,
  hashSecret,
  isSecretMatch,
  type HashedSecret,
  type ResetState,
} from './resetState';

const TOKEN_SIZE_BYTES = 32;

function createExpiredCodeError(): HttpsError {
  return createRefusal('failed-precondition', 'codeExpired', 'The email has no unused, unexpired code');
}

/** Counts the attempt before the comparison, so that concurrent guesses cannot exceed the limit. */
function recordAttempt(email: string): Promise<HashedSecret> {
  return updateWithPrecondition<ResetState, HashedSecret>(getResetStateRef(email), (state) => {
    if (!state?.code || state.code.expiresAt <= Date.now()) throw createExpiredCodeError();
    if (state.attemptCount >= MAX_RESET_ATTEMPT_COUNT) {
      const message = `The code allows ${MAX_RESET_ATTEMPT_COUNT} attempts`;
      throw createRefusal('failed-precondition', 'codeAttemptsExhausted', message);
    }
    return { data: { attemptCount: state.attemptCount + 1 }, result: state.code };
  });
}

async function exchangeCodeForToken(email: string, code: HashedSecret): Promise<string> {
  const resetToken = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const token = await hashSecret(resetToken, Date.now() + RESET_CODE_LIFETIME_MS);
  return updateWithPrecondition<ResetState, string>(getResetStateRef(email), (state) => {
    if (state?.code?.hash !== code.hash) throw createExpiredCodeError();
    return { data: { code: null, token }, result: resetToken };
  });
}

export const verifyResetCode = definePublicCallable(
  verifyResetCodeSchema,
  async ({ email, code }): Promise<VerifyResetCodeResponse> => {
    const hashedCode = await recordAttempt(email);
    if (!(await isSecretMatch(code, hashedCode))) {
      throw createRefusal('invalid-argument', 'codeIncorrect', 'code does not match the issued code');
    }
    return { resetToken: await exchangeCodeForToken(email, hashedCode) };
  },
);
