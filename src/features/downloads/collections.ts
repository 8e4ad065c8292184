import type { Certificate } from '@domain/certificates';
import type { SavedDownload } from '@domain/downloads';
import type { Collection, Setting } from '@/services/store';

export const certificatesCollection: Collection<Certificate> = {
  name: 'certificates',
  getSortKey: (certificate) => certificate.createdAt,
  getChildId: (certificate) => certificate.childId,
};

/** A row is written only after its file is complete. */
export const savedDownloadsCollection: Collection<SavedDownload> = {
  name: 'savedDownloads',
  getChildId: (saved) => saved.childId,
};

/** Set once a certificate has been saved, so that deleting the copy does not download it again. */
export function getAutoSavedSetting(certificate: Certificate): Setting<boolean> {
  return {
    name: `certificateAutoSaved/${certificate.id}`,
    defaultValue: false,
    childId: certificate.childId,
  };
}
