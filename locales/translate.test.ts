import { t } from './translate';

it.each(['{{end}}', '%{end}', '$&'])('keeps the parameter value %s as text', start => {
  expect(t('time.range', { start, end: '9am' })).toBe(`${start} to 9am`);
});
