import { convertHours } from './convert-hours';

const repeat = (dayHours, count) => Array(count).fill(dayHours);

it.each([
  ['24/7', repeat('00:00-24:00', 7)],
  ['Mo-Fr 09:00-12:30,14:00-18:00', [...repeat('09:00-12:30,14:00-18:00', 5), '', '']],
  ['Su 18:00-02:00', [...repeat('', 6), '18:00-02:00']],
  ['Mo-Su 12:00-00:00', repeat('12:00-24:00', 7)],
  ['Mo-Su 08:00-20:00; Tu off', ['08:00-20:00', '', ...repeat('08:00-20:00', 5)]],
  ['Mo-Su 17:00-0:30', repeat('17:00-00:30', 7)],
  ['Mon-Fri 8:30am-5pm', [...repeat('08:30-17:00', 5), '', '']],
  [
    'Fr 18:00-24:00; Sa 00:00-24:00; Su 00:00-06:00',
    [...repeat('', 4), '18:00-24:00', '00:00-24:00', '00:00-06:00'],
  ],
])('converts %s', (text, hours) => {
  expect(convertHours(text)).toEqual({ hours, hoursNote: '' });
});

it('keeps the ordinary week and notes a public holiday rule', () => {
  expect(convertHours('Mo-Su 10:00-16:00; PH off')).toEqual({
    hours: repeat('10:00-16:00', 7),
    hoursNote: 'Hours may differ on public holidays.',
  });
});

it.each([
  'sunrise-sunset',
  'Apr-Oct 08:00-20:00',
  'Sa[1] 10:00-12:00',
  'Mo-Fr 08:00-16:00; SH off',
  'Mo-Sa 17:00+',
  'Mo-Fr 09:00-17:00 "by appointment"',
  '9-5',
  'Mo-Fr',
  '09:00-12:00; 14:00-18:00',
  'closed',
  'Ring the bell',
])('leaves %s unknown, with its text', text => {
  expect(convertHours(text)).toEqual({ hours: [], hoursNote: text });
});
