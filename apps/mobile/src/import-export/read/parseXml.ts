import type { TaskMonitor } from '../../domain/common/task';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
  lineNumber: number;
}

const CHUNK_LENGTH = 16_384;

/** Returns the descendants at a path of child names, such as `Tags/Tag`. */
export function selectElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path.split('/'))
    elements = elements.flatMap(({ children }) => children.filter((child) => child.name === name));
  return elements;
}

/** Yields the `[start, end)` offsets of each skipped element. Comments and CDATA may contain look-alike tags. */
function* findElementRanges(
  text: string,
  { names, exceptionPattern }: SkippedElements,
): Generator<[number, number]> {
  const tokenPattern = new RegExp(`<!\\[CDATA\\[|<!--|<(/?)(${names.join('|')})(?:\\s[^<>]*)?>`, 'g');
  let openElement: { name: string; offset: number } | undefined;
  for (let match = tokenPattern.exec(text); match; match = tokenPattern.exec(text)) {
    const [token, slash, name] = match;
    if (name === undefined) {
      const endOffset = text.indexOf(token === '<!--' ? '-->' : ']]>', match.index);
      if (endOffset < 0) return;
      tokenPattern.lastIndex = endOffset;
    } else if (slash && openElement?.name === name) {
      yield [openElement.offset, tokenPattern.lastIndex];
      openElement = undefined;
    } else if (!slash && !openElement && !token.endsWith('/>') && !exceptionPattern.test(token)) {
      openElement = { name, offset: match.index };
    }
  }
}

function countLineBreaks(text: string): number {
  let count = 0;
  for (let offset = text.indexOf('\n'); offset >= 0; offset = text.indexOf('\n', offset + 1)) count += 1;
  return count;
}

export interface SkippedElements {
  names: readonly string[];
  /** An element whose start tag matches this is parsed nevertheless. */
  exceptionPattern: RegExp;
}

/** Parses `text` into a tree. `skippedElements` bypass the parser, which is much slower than a search. */
export async function parseXml(
  text: string,
  monitor: TaskMonitor,
  skippedElements?: SkippedElements,
): Promise<XmlElement> {
  const { SaxesParser } = await import('saxes');
  const parser = new SaxesParser();
  const documentNode: XmlElement = { name: '', attributes: {}, children: [], text: '', lineNumber: 0 };
  const ancestors: XmlElement[] = [];
  let current = documentNode;
  let skippedLineCount = 0;
  const appendText = (content: string) => (current.text += content);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentagstart', ({ name }) => {
    const element = {
      name,
      attributes: {},
      children: [],
      text: '',
      lineNumber: parser.line + skippedLineCount,
    };
    current.children.push(element);
    ancestors.push(current);
    current = element;
  });
  parser.on('opentag', ({ attributes }) => (current.attributes = attributes));
  parser.on('closetag', () => (current = ancestors.pop() ?? documentNode));
  parser.on('error', (cause) => {
    const reason = cause.message.replace(/^[\d:\s]+|\.$/g, '');
    throw new Error(
      `The XML is damaged in line ${parser.line + skippedLineCount} (${reason}). Export the file again.`,
      { cause },
    );
  });

  // XML forbids whitespace before the declaration, but editors leave it there.
  let offset = Math.max(0, text.search(/\S/));
  skippedLineCount = countLineBreaks(text.slice(0, offset));
  const parseUntil = async (endOffset: number) => {
    do {
      await monitor.reportProgress(offset / text.length);
      const chunkEnd = Math.min(endOffset, offset + CHUNK_LENGTH);
      parser.write(text.slice(offset, chunkEnd));
      offset = chunkEnd;
    } while (offset < endOffset);
  };
  for (const [start, end] of skippedElements ? findElementRanges(text, skippedElements) : []) {
    await parseUntil(start);
    skippedLineCount += countLineBreaks(text.slice(start, end));
    offset = end;
  }
  await parseUntil(text.length);
  parser.close();
  return documentNode.children[0] ?? documentNode;
}
