export const TEST_PASSWORD = 'outpaw-demo';

/** Accounts that the seed creates. The dev menu signs in as them. */
export const TEST_LOGINS = [
  { userId: 'priya', description: 'a member and regular host' },
  { userId: 'sam', description: 'a member' },
  { userId: 'morgan', description: 'a moderator' },
];

export function getTestEmail(userId: string): string {
  return `${userId}@outpaw.example`;
}
