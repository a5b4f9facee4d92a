import { getTypedCode } from './phone-code';

it.each([
  ['appends a digit', '12', '123', '123'],
  ['deletes a digit', '123456', '12345', '12345'],
  ['takes the digits of a pasted message', '', '123 456 is your code', '123456'],
  ['replaces a partial code with a pasted one', '12', '12654321', '654321'],
  ['replaces a complete code with a pasted one', '123456', '123456654321', '654321'],
  ['starts a new code with a seventh digit', '123456', '1234569', '9'],
])('getTypedCode %s', (_name, previousCode, text, expected) => {
  expect(getTypedCode(previousCode, text)).toBe(expected);
});
