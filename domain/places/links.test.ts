import { toPhoneUrl, toWebsiteUrl } from './links';

it.each([
  ['https://example.com/vet', 'https://example.com/vet'],
  [' www.example.com ', 'https://www.example.com'],
  ['javascript:alert(1)', null],
  ['intent://example.com', null],
  ['', null],
])('converts the website %j to %j', (website, expected) => {
  expect(toWebsiteUrl(website)).toBe(expected);
});

it.each([
  ['+44 (0)113 496 0123', 'tel:+441134960123'],
  ['(312) 555-0142; (312) 555-0143', 'tel:3125550142'],
  ['312-555-0142 ext. 5', 'tel:3125550142'],
  ['*#06#', null],
])('converts the phone number %j to %j', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});
