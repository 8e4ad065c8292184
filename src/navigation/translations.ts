export const navigationTranslations = {
  tabs: { Home: 'Home', Route: 'Route', Ask: 'Ask', Passport: 'Passport', Community: 'Community' },
  firstSync: {
    loading: 'Getting your route ready',
    errorTitle: 'We can’t load your route yet',
    errorMessage:
      'Paddlekin needs a connection the first time. After that, lessons and beads work without one.',
    signOut: 'Sign out',
  },
} as const;
