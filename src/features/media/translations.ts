export const mediaTranslations = {} as const;
