import { emailSchema, signInSchema, signUpSchema } from './credentials';

const email = 'robin@example.com';

it('trims and lower-cases an address', () => {
  expect(emailSchema.parse(' Robin@Example.com ')).toBe(email);
});

it.each(['', 'robin', 'robin@', 'robin @example.com'])('rejects the address %j', text => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

it('keeps the spaces of a password', () => {
  expect(signUpSchema.parse({ email, password: ' two words ' }).password).toBe(' two words ');
});

it('rejects a new password of 7 characters', () => {
  expect(signUpSchema.safeParse({ email, password: '1234567' }).success).toBe(false);
});

it('accepts a short password at sign-in, since the reset page allows one', () => {
  expect(signInSchema.safeParse({ email, password: '123456' }).success).toBe(true);
});
