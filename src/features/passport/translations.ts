export const passportTranslations = {} as const;
