import type { Task } from '@atrio/engine';
import { XMLParser } from 'fast-xml-parser';

import { Sh3dFileError } from './sh3dFileError';
import { splitXml } from './splitXml';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

const ROOT_TAG = 'home';
const CHARACTERS_PER_STEP = 16_384;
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

function parseRootElement(xml: string): XmlElement {
  const root = parseElements(xml).find(({ tag }) => tag === ROOT_TAG);
  if (!root) throw new Sh3dFileError('invalidXml', `The root element of Home.xml is not <${ROOT_TAG}>`);
  return root;
}

/** Returns the root element of a Home.xml document. XMLParser cannot pause, so each step parses a part of `xml`. */
export function* parseHomeXml(xml: string): Task<XmlElement> {
  const roots: XmlElement[] = [];
  for (const { document, endIndex } of splitXml(xml, ROOT_TAG, CHARACTERS_PER_STEP)) {
    roots.push(parseRootElement(document));
    yield endIndex / xml.length;
  }
  return { ...roots[0], children: roots.flatMap((root) => root.children) };
}

export function getChildElements(element: XmlElement, tag: string): XmlElement[] {
  return element.children.filter((child) => child.tag === tag);
}
