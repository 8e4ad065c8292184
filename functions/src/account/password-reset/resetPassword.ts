import { resetPasswordSchema } from '@domain/passwordReset';
import type { HttpsError } from 'firebase-functions/https';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRefusal, definePublicCallable } from '../../shared/defineCallable';
import { auth, getUserRef } from '../../shared/firestore';
import { updateWithPrecondition } from '../../shared/updateWithPrecondition';
import { ensureAuthUser, findMemberByEmail } from '../members';
import { getResetStateRef, isSecretMatch, type ResetState } from './resetState';

function createExpiredTokenError(): HttpsError {
  return createRefusal('failed-precondition', 'codeExpired', 'resetToken is unknown, used or expired');
}

async function consumeToken(email: string, resetToken: string): Promise<void> {
  const stateRef = getResetStateRef(email);
  const token = ((await stateRef.get()).data() as ResetState | undefined)?.token;
  if (!token || token.expiresAt <= Date.now() || !(await isSecretMatch(resetToken, token))) {
    throw createExpiredTokenError();
  }
  await updateWithPrecondition<ResetState, void>(stateRef, (state) => {
    if (state?.token?.hash !== token.hash) throw createExpiredTokenError();
    return { data: { token: null }, result: undefined };
  });
}

/**
 * `auth_time` has a resolution of one second. Revoking up to the next second covers every earlier sign-in,
 * and waiting for that second keeps the caller's next sign-in valid.
 */
async function revokeSessions(userId: string): Promise<void> {
  const sessionsRevokedAtSec = Math.floor(Date.now() / 1000) + 1;
  await Promise.all([auth.revokeRefreshTokens(userId), getUserRef(userId).update({ sessionsRevokedAtSec })]);
  await sleep(Math.max(0, sessionsRevokedAtSec * 1000 - Date.now()));
}

export const resetPassword = definePublicCallable(
  resetPasswordSchema,
  async ({ email, resetToken, password }) => {
    await consumeToken(email, resetToken);
    const member = await findMemberByEmail(email);
    if (!member) throw createExpiredTokenError();

    await ensureAuthUser(member);
    await auth.updateUser(member.id, { password, emailVerified: true });
    await revokeSessions(member.id);
  },
);
