export const catalogTranslations = { locked: 'Locked' } as const;
