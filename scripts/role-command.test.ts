import { parseRoleCommand } from './role-command';

const EMAIL = 'robin@example.com';
const PRODUCTION = { GCLOUD_PROJECT: 'outpaw', GOOGLE_APPLICATION_CREDENTIALS: 'key.json' };

it('parses a login, a role and the project', () => {
  expect(parseRoleCommand([EMAIL, 'Moderator'], PRODUCTION)).toEqual({
    login: EMAIL,
    role: 'moderator',
    target: { projectId: 'outpaw' },
  });
});

it.each([[[]], [[EMAIL]], [[EMAIL, 'member', 'extra']]])('prints the usage for %j', args => {
  expect(() => parseRoleCommand(args, PRODUCTION)).toThrow(/^Usage/);
});

it('names an unknown role', () => {
  expect(() => parseRoleCommand([EMAIL, 'admin'], PRODUCTION)).toThrow('"admin" is not a role');
});

it('requires credentials or the emulators', () => {
  expect(() => parseRoleCommand([EMAIL, 'member'], { GCLOUD_PROJECT: 'outpaw' })).toThrow(
    'GOOGLE_APPLICATION_CREDENTIALS'
  );
});

it('refuses to mix an emulator with a deployed service', () => {
  const environment = { ...PRODUCTION, FIRESTORE_EMULATOR_HOST: '127.0.0.1:4101' };

  expect(() => parseRoleCommand([EMAIL, 'member'], environment)).toThrow('Set both');
});
