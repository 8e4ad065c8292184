import type { Certificate } from '@domain/certificates';
import type { TestSubmission } from '@domain/finalTest';
import { buildMediaId } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { putObject } from '../media/objectStorage';
import { loadDiplomaModule } from './loadDiplomaModule';

/** Renders and stores the PDF under a new id, and returns the certificate document for the caller to write. */
export async function storeDiploma(submission: TestSubmission, passedAt: number): Promise<Certificate> {
  const { userId, childId, diplomaName, timeZone } = submission;
  const { getDiplomaTitle, renderDiploma } = await loadDiplomaModule();
  const bytes = await renderDiploma({ childName: diplomaName, passedAt, timeZone });

  const id = randomUUID();
  const mediaId = buildMediaId({ purpose: 'diploma', userId, childId }, `${id}.pdf`);
  await putObject(mediaId, bytes, 'application/pdf');
  return {
    id,
    childId,
    title: getDiplomaTitle(diplomaName),
    mediaId,
    sizeBytes: bytes.length,
    createdAt: passedAt,
  };
}
