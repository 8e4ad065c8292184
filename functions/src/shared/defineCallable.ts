import type { Profile } from '@domain/profile';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as z from 'zod';
import { functionsRegion } from './config';
import { getUserRef, readDocument } from './firestore';

export interface Caller {
  userId: string;
  profile: Profile;
  isStaff: boolean;
  /** When the caller last entered the password. */
  authTimeSec: number;
}

type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

/** Creates the error for a request that can never succeed. The app maps `reason` to a message. */
export function createRefusal(code: HttpsError['code'], reason: string, message: string): HttpsError {
  return new HttpsError(code, message, { reason });
}

function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusal('invalid-argument', 'invalidInput', z.prettifyError(result.error));
  return result.data;
}

async function authenticateMember({ auth }: CallableRequest): Promise<Caller> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  const snapshot = await getUserRef(auth.uid).get();
  if (!snapshot.exists)
    throw createRefusal('permission-denied', 'notMember', `users/${auth.uid} does not exist`);

  const profile = readDocument<Profile>(snapshot);
  const authTimeSec = auth.token.auth_time;
  if (authTimeSec < (profile.sessionsRevokedAtSec ?? 0)) {
    throw new HttpsError('unauthenticated', `The sign-in with auth_time ${authTimeSec} was revoked`);
  }
  // A claim outlives its removal by up to an hour, so the document must agree with it.
  const isStaff = auth.token.role === 'staff' && profile.role === 'staff';
  return { userId: auth.uid, profile, isStaff, authTimeSec };
}

export function definePublicCallable<Input, Result>(
  schema: z.ZodType<Input>,
  handleRequest: (input: Input, request: CallableRequest) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return onCall({ region: functionsRegion, ...options }, (request) =>
    handleRequest(parseInput(schema, request.data), request),
  );
}

export function defineMemberCallable<Input, Result>(
  schema: z.ZodType<Input>,
  handleRequest: (input: Input, caller: Caller) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return onCall({ region: functionsRegion, ...options }, async (request) => {
    const caller = await authenticateMember(request);
    return handleRequest(parseInput(schema, request.data), caller);
  });
}

export function defineStaffCallable<Input, Result>(
  schema: z.ZodType<Input>,
  handleRequest: (input: Input, caller: Caller) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return defineMemberCallable(
    z.unknown(),
    (data, caller) => {
      if (!caller.isStaff)
        throw createRefusal('permission-denied', 'notStaff', `User ${caller.userId} is not staff`);
      return handleRequest(parseInput(schema, data), caller);
    },
    options,
  );
}
