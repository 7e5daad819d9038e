import { i18n } from '@/lib/i18n/i18n';

import { formatUpdateDate } from './formatUpdateDate';

const NOW = new Date('2027-03-01T00:10');

it.each([
  ['2027-03-01T00:05', 'en', 'Updated today'],
  ['2027-02-28T23:55', 'en', 'Updated yesterday'],
  ['2027-01-03T12:00', 'en', 'Updated Jan 3'],
  ['2026-12-31T12:00', 'es', 'Editado el 31 dic 2026'],
])('formats the local time %s in language %s as "%s"', (time, language, expected) => {
  expect(formatUpdateDate(new Date(time), NOW, language, i18n.getFixedT(language, 'projects'))).toBe(
    expected,
  );
});
