export interface Login {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  description: string;
}

export const DEV_PASSWORD = 'paddle-together';

export const NEW_SUBSCRIBER_LOGIN = {
  userId: 'dev-sam',
  email: 'sam@example.com',
  password: DEV_PASSWORD,
  displayName: 'Sam',
  description: 'New subscriber, no children yet',
} satisfies Login;

export const FAMILY_LOGIN = {
  userId: 'dev-sanne',
  email: 'sanne@example.com',
  password: DEV_PASSWORD,
  displayName: 'Sanne',
  description: 'Family midway, two children',
  childIds: { mila: 'dev-mila', teun: 'dev-teun' },
} satisfies Login & { childIds: object };

export const LAPSED_LOGIN = {
  userId: 'dev-omar',
  email: 'omar@example.com',
  password: DEV_PASSWORD,
  displayName: 'Omar',
  description: 'Lapsed subscriber, owns the first course',
  childIds: { yara: 'dev-yara' },
} satisfies Login & { childIds: object };

export const STAFF_LOGIN = {
  userId: 'dev-nora',
  email: 'nora@example.com',
  password: DEV_PASSWORD,
  displayName: 'Nora',
  description: 'Staff',
} satisfies Login;

export const LOGINS: Login[] = [NEW_SUBSCRIBER_LOGIN, FAMILY_LOGIN, LAPSED_LOGIN, STAFF_LOGIN];
