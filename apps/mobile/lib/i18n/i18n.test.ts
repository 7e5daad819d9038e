import en from './en';
import es from './es';
import { i18n } from './i18n';

/** Returns `texts` with each string replaced by the set of its {{placeholders}}. */
function extractPlaceholders(texts) {
  if (typeof texts === 'string') return new Set(texts.match(/\{\{(?!count\b).*?\}\}/g));
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]));
}

describe('i18n', () => {
  it('has the same placeholders in each Spanish text as in its English one', () => {
    expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
  });

  it('selects plural forms', () => {
    const texts = [1, 2].map((count) => i18n.t('projects:card.floorCount', { count, lng: 'es' }));

    expect(texts).toEqual(['1 planta', '2 plantas']);
  });

  it.each(['<b> & "c"', '{{count}}', '$t(common:loading)', '$&'])('inserts the name %s verbatim', (name) => {
    expect(i18n.t('projects:projectMenu', { name })).toBe(`Actions for ${name}`);
  });
});
