import { XMLParser } from 'fast-xml-parser';

export type XmlElement = {
  /** Without the namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
  /** Index of the start tag in the parsed text. */
  startIndex: number;
};

/** With `preserveOrder`, a node has one key that is its tag name or "#text", and ":@" for attributes. */
type OrderedNode = Record<string | symbol, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});
const METADATA_KEY = XMLParser.getMetaDataSymbol() as symbol;

/** Returns the root element, or null when the XML is not well formed. */
export function parseXml(xml: string): XmlElement | null {
  try {
    return convertNodes(parser.parse(xml, true) as OrderedNode[])[0] ?? null;
  } catch {
    return null;
  }
}

function convertNodes(nodes: OrderedNode[]): XmlElement[] {
  return nodes
    .filter((node) => !('#text' in node))
    .map((node) => {
      const name = Object.keys(node).find((key) => key !== ':@') ?? '';
      const childNodes = node[name] as OrderedNode[];
      return {
        name,
        attributes: (node[':@'] ?? {}) as XmlElement['attributes'],
        children: convertNodes(childNodes),
        text: childNodes.map((child) => (child['#text'] as string | undefined) ?? '').join(''),
        startIndex: (node[METADATA_KEY] as { startIndex?: number } | undefined)?.startIndex ?? 0,
      };
    });
}

/** Follows the first child of each name in turn. */
export function findChild(
  element: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  return names.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
}
