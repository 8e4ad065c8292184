import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  RESET_CODE_LIFETIME_MS,
} from '@domain/passwordReset';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { randomInt } from 'node:crypto';
import { functionsRegion, mailFrom, smtpUrl } from '../../shared/config';
import { findMemberByEmail } from '../members';
import { getResetStateRef, hashSecret } from './resetState';

function generateCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

async function mailCode(email: string, code: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(smtpUrl.value()).sendMail({
    from: mailFrom.value(),
    to: email,
    subject: 'Your Paddlekin code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Paddlekin app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a password.`,
      "If you didn't ask for a code, you can ignore this email. Nothing has changed.",
    ].join('\n\n'),
  });
}

export const sendResetCode = onDocumentCreated(
  { document: 'passwordResetRequests/{requestId}', region: functionsRegion, secrets: [smtpUrl] },
  async ({ data: request }) => {
    if (!request) return;
    const email = request.get('email') as string;
    await request.ref.delete();

    const code = generateCode();
    const hashedCode = await hashSecret(code, Date.now() + RESET_CODE_LIFETIME_MS);
    await getResetStateRef(email).update({ code: hashedCode, attemptCount: 0 });
    if (await findMemberByEmail(email)) await mailCode(email, code);
  },
);
