import { XMLParser } from 'fast-xml-parser';

import { Sh3dFileError } from './sh3dFileError';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** With `preserveOrder`, an element is an object whose key is its tag and whose value is its children. */
type ParsedNode = Record<string, ParsedNode[]> & {
  [ATTRIBUTES_KEY]?: XmlElement['attributes'];
  [TEXT_KEY]?: string;
};

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap((node) => {
    const [tag] = Object.keys(node);
    if (tag === TEXT_KEY) return [];
    return {
      tag,
      attributes: node[ATTRIBUTES_KEY] ?? {},
      children: convertNodes(node[tag]),
      text: node[tag][0]?.[TEXT_KEY] ?? '',
    };
  });
}

function parseElements(xml: string): XmlElement[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    // This enables numeric character references.
    htmlEntities: true,
  });
  try {
    return convertNodes(parser.parse(xml, true));
  } catch (error) {
    throw new Sh3dFileError('invalidXml', `Home.xml is not well-formed (${error})`);
  }
}

/** Returns the root element of a Home.xml document. */
export function parseHomeXml(xml: string): XmlElement {
  const root = parseElements(xml).find(({ tag }) => tag === 'home');
  if (!root) throw new Sh3dFileError('invalidXml', 'The root element of Home.xml is not <home>');
  return root;
}

export function getChildElements(element: XmlElement, tag: string): XmlElement[] {
  return element.children.filter((child) => child.tag === tag);
}
