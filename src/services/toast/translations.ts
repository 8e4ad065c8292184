export const errorsTranslations = {
  connection: 'We can’t reach Paddlekin. Check your connection and try again.',
  general: 'That didn’t work. Please try again.',
  changeRefused: 'One of your changes couldn’t be saved.',
  reasons: {
    childDeleted: 'This child was removed on another device.',
    childNotFound: 'This child hasn’t synced yet. Try again in a moment.',
    notMember: 'This account isn’t a Paddlekin member.',
    notStaff: 'Only staff can do this.',
  },
} as const;
