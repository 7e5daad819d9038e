import type { Language } from '@atrio/catalog';
import type { TFunction } from 'i18next';

/** Returns "Updated today", "Updated yesterday" or the date, with its year if that is not the year of `now`. */
export function formatUpdateDate(
  date: Date,
  now: Date,
  language: Language,
  t: TFunction<'projects'>,
): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return t('card.updatedToday');
  if (date.toDateString() === yesterday.toDateString()) return t('card.updatedYesterday');

  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return t('card.updatedOn', {
    date: date.toLocaleDateString(language, { day: 'numeric', month: 'short', year }),
  });
}
