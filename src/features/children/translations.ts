export const childrenTranslations = {
  title: 'Children',
  intro: 'Each child has their own route, beads and passport.',
  add: 'Add a child',
  manage: 'Manage children',
  editTitle: 'Edit details',
  switcher: { title: 'Who is swimming?', label: '{{name}}, switch child' },
  age: {
    newborn: 'Newborn',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
  },
  setup: {
    title: 'Who is learning to swim?',
    subtitle: 'You can add more children later.',
    start: 'Start {{name}}’s route',
    startUnnamed: 'Start the route',
    account: 'Account',
    staff: 'Staff',
  },
  form: {
    name: 'Name',
    birthDate: 'Birth date (optional)',
    birthDatePlaceholder: 'Choose a date',
    environment: 'Where will you start?',
  },
  environments: {
    bath: { title: 'Bath', description: 'Warm and familiar' },
    pool: { title: 'Pool', description: 'Room to float' },
    sea: { title: 'Sea', description: 'Calm, shallow water' },
  },
  errors: {
    nameRequired: 'Enter your child’s name.',
    nameTooLong: 'Use at most {{limit}} characters.',
    birthDate: 'Choose a date that isn’t in the future.',
  },
  deletion: {
    action: 'Delete child',
    title: 'Delete {{name}}?',
    message:
      'Their beads, stamps, adventures, coaching messages, test videos and diplomas will be deleted from all your devices. This can’t be undone.',
    done: '{{name}} was deleted.',
  },
} as const;
