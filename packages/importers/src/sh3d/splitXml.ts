const COMMENT = String.raw`<!--[^]*?(?:-->|$)`;
const CHARACTER_DATA = String.raw`<!\[CDATA\[[^]*?(?:\]\]>|$)`;
/** A start, end or empty-element tag. Its quoted attribute values can contain `>`. */
const TAG = String.raw`<[^<>!?][^<>'"]*(?:(?:'[^<']*'|"[^<"]*")[^<>'"]*)*>`;
/** Captures only tags. The other alternatives consume text that can look like a tag. */
const MARKUP_PATTERN = new RegExp(`${COMMENT}|${CHARACTER_DATA}|(${TAG})`, 'g');

/**
 * Distributes the children of the root of `xml` over several documents of at least `minLength` characters. The
 * first keeps the attributes of the root, whose tag is `rootTag`. `endIndex` is where a document ends in `xml`.
 */
export function* splitXml(
  xml: string,
  rootTag: string,
  minLength: number,
): Generator<{ document: string; endIndex: number }, void> {
  let startIndex = 0;
  let rootStartTag = '';
  let depth = 0;
  for (const { index, 1: tag } of xml.matchAll(MARKUP_PATTERN)) {
    if (!tag) continue;
    if (depth === 1 && index - startIndex >= minLength) {
      yield { document: `${rootStartTag}${xml.slice(startIndex, index)}</${rootTag}>`, endIndex: index };
      startIndex = index;
      rootStartTag = `<${rootTag}>`;
    }
    if (tag.startsWith('</')) depth -= 1;
    else if (!tag.endsWith('/>')) depth += 1;
  }
  yield { document: rootStartTag + xml.slice(startIndex), endIndex: xml.length };
}
