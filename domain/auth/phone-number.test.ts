import { normalizePhoneNumber } from './phone-number';

it.each([
  ['(312) 555-0142', 'US'],
  ['+1 312 555 0142', 'US'],
  ['1-312-555-0142', 'US'],
  [' 312.555.0142 ', 'US'],
  ['\u202a+1 (312) 555‑0142\u202c', 'US'],
  ['３１２５５５０１４２', 'US'],
  ['+1 312 555 0142', 'GB'],
  ['001 312 555 0142', 'GB'],
])('normalizes %j with the country %s to E.164', (text, country) => {
  expect(normalizePhoneNumber(text, country)).toBe('+13125550142');
});

it.each([
  ['07400 123456', 'GB'],
  ['+44 (0)7400 123456', 'GB'],
  ['0044 7400 123456', 'US'],
])('drops the national or international prefix of %j in %s', (text, country) => {
  expect(normalizePhoneNumber(text, country)).toBe('+447400123456');
});

it.each(['', '555-0142', '312 555 01422', 'call me', '+999 123 456 789'])('rejects %j', text => {
  expect(normalizePhoneNumber(text, 'US')).toBeNull();
});

it('rejects a national number without a country', () => {
  expect(normalizePhoneNumber('312 555 0142')).toBeNull();
});
