import { admitResetRequest, requestResetCodeSchema, RESET_REQUEST_RETENTION_MS } from '@domain/passwordReset';
import { Timestamp } from 'firebase-admin/firestore';
import { createRefusal, definePublicCallable } from '../../shared/defineCallable';
import { firestore } from '../../shared/firestore';
import { updateWithPrecondition } from '../../shared/updateWithPrecondition';
import { getResetStateRef, type ResetState } from './resetState';

/** Only queues the request for `sendResetCode`, so that the response time is the same for every address. */
export const requestResetCode = definePublicCallable(requestResetCodeSchema, async ({ email }) => {
  await updateWithPrecondition<ResetState, void>(getResetStateRef(email), (state) => {
    const nowMs = Date.now();
    const requestTimesMs = admitResetRequest(state?.requestTimesMs ?? [], nowMs);
    if (!requestTimesMs) {
      throw createRefusal('resource-exhausted', 'tooManyRequests', 'The email exceeded its request limit');
    }
    const deleteAfter = Timestamp.fromMillis(nowMs + RESET_REQUEST_RETENTION_MS);
    return { data: { requestTimesMs, deleteAfter, code: null, token: null }, result: undefined };
  });
  await firestore.collection('passwordResetRequests').add({ email });
});
