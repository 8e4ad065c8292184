export const progressTranslations = {
  lessonLocked: 'We couldn’t save progress in a lesson that is locked now.',
  changesWaiting: 'Saved on this device. Waiting to sync.',
} as const;
