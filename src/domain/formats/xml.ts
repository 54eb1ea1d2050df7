import { assertByteCount, READ_LIMITS } from './limits';

/**
 * `name` has no namespace prefix, and starts with a slash for an end tag. `source` is the text
 * from this tag up to the next one, for `getAttribute`.
 */
type TagListener = (name: string, source: string) => void;

const TAG_NAME = /^(\/?)(?:[\w.-]+:)?([\w.-]+)/;
const SKIPPED_SECTIONS = [
  { start: '!--', end: '-->' },
  { start: '![CDATA[', end: ']]>' },
];
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/**
 * Reports the tags of an XML stream without building a tree. A mesh has millions of tags, and
 * Hermes has no JIT, so this uses native string operations instead of a per-character parser.
 */
export class XmlScanner {
  private remainder = '';
  private skippedSectionEnd: string | undefined;

  constructor(private readonly onTag: TagListener) {}

  writeText(text: string): void {
    // XML allows a literal "<" only at the start of markup, in comments and in CDATA.
    const sources = text.split('<');
    sources[0] = this.remainder + sources[0];
    this.remainder = sources.pop() ?? '';
    assertByteCount(this.remainder.length, READ_LIMITS.bufferedBytes);
    sources.forEach(source => this.scanSource(source));
  }

  endInput(): void {
    this.scanSource(this.remainder);
  }

  private scanSource(source: string): void {
    if (this.skippedSectionEnd === undefined) {
      const match = TAG_NAME.exec(source);
      if (match) {
        this.onTag(`${match[1]}${match[2]}`, source);
        return;
      }
      this.skippedSectionEnd = SKIPPED_SECTIONS.find(({ start }) => source.startsWith(start))?.end;
    }
    if (this.skippedSectionEnd !== undefined && source.includes(this.skippedSectionEnd)) {
      this.skippedSectionEnd = undefined;
    }
  }
}

const attributePatterns = new Map<string, RegExp>();

/** Returns the raw value of the attribute `name`, with any namespace prefix. */
export function getAttribute(source: string, name: string): string | undefined {
  let pattern = attributePatterns.get(name);
  if (!pattern) {
    pattern = new RegExp(`[\\s:]${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
    attributePatterns.set(name, pattern);
  }
  const match = pattern.exec(source);
  return match?.[1] ?? match?.[2];
}

export function decodeEntities(text: string): string {
  return text.replace(
    /&(amp|lt|gt|quot|apos);/g,
    (entity, name: string) => ENTITIES[name] ?? entity,
  );
}

export interface XmlElement {
  name: string;
  source: string;
  children: XmlElement[];
}

const SELF_CLOSING_TAG = /\/>\s*$/;

/** Builds the tree of a small document. Returns the children of its root element. */
export function parseXmlElements(text: string): XmlElement[] {
  const topLevel: XmlElement[] = [];
  const openElements: XmlElement[] = [];
  const scanner = new XmlScanner((name, source) => {
    if (name.startsWith('/')) {
      openElements.pop();
      return;
    }
    const element = { name, source, children: [] };
    const siblings = openElements[openElements.length - 1]?.children ?? topLevel;
    siblings.push(element);
    if (!SELF_CLOSING_TAG.test(source)) {
      openElements.push(element);
    }
  });
  scanner.writeText(text);
  scanner.endInput();
  return topLevel[0]?.children ?? [];
}

export function filterElements(elements: readonly XmlElement[], name: string): XmlElement[] {
  return elements.filter(element => element.name === name);
}
