import { SaxesParser } from 'saxes';
import { MAX_XML_DEPTH, PastLimit } from '../limits';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlHandlers {
  /** The root's children have a depth of 1. */
  open(name: string, attributes: Attributes, depth: number): void;
  close?(name: string, depth: number): void;
  text?(text: string): void;
}

/** None of these costs a figure. An entity that is not XML's own stays as it is written. */
const HARMLESS_FAULTS = /duplicate attribute|disallowed character\.$|undefined entity/;
/** Far above any element of a real export. */
const MAX_ELEMENT_CHARACTERS = 10_000_000;
/** The DOCTYPE before the root takes about 10,000. */
const MAX_PROLOG_CHARACTERS = 1_000_000;
const TAIL_CHARACTERS = 1000;

async function* textOf(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
}

const startOf = (name: string) => new RegExp(`<${name}[\\s>/]`);

export async function hasRoot(chunks: AsyncIterable<Uint8Array>, root: string): Promise<boolean> {
  let start = '';
  for await (const text of textOf(chunks)) {
    start += text;
    if (startOf(root).test(start)) return true;
    if (start.length > MAX_PROLOG_CHARACTERS) break;
  }
  return false;
}

function createParser(handlers: XmlHandlers) {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let depth = 0;
  let sinceElement = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (depth >= MAX_XML_DEPTH) throw new PastLimit(`its XML nests over ${MAX_XML_DEPTH} elements deep`);
    sinceElement = 0;
    handlers.open(name, attributes, depth++);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    handlers.close?.(name, depth);
  });
  if (handlers.text) parser.on('text', handlers.text);
  parser.on('error', ({ message }) => {
    if (!HARMLESS_FAULTS.test(message)) throw new Error(`its XML is damaged: ${message}`);
  });
  return (text: string) => {
    sinceElement += text.length;
    parser.write(text);
    if (sinceElement > MAX_ELEMENT_CHARACTERS) throw new Error('its XML is damaged: an element does not end.');
  };
}

/**
 * Parses from the first element named `from`, which is the root or a child of it. What comes before is only searched,
 * which is quick, and keeps the DOCTYPE, valid or not, from the parser.
 */
export async function readXml(
  chunks: AsyncIterable<Uint8Array>,
  root: string,
  from: string,
  handlers: XmlHandlers,
): Promise<void> {
  const write = createParser(handlers);
  const start = startOf(from);
  let hasStarted = false;
  let tail = '';
  for await (const text of textOf(chunks)) {
    if (hasStarted) {
      write(text);
    } else {
      // The name may lie across two chunks.
      const searched = tail.slice(-from.length - 1) + text;
      const index = searched.search(start);
      hasStarted = index >= 0;
      if (hasStarted) write((from === root ? '' : `<${root}>`) + searched.slice(index));
    }
    tail = (text.length < TAIL_CHARACTERS ? tail + text : text).slice(-TAIL_CHARACTERS);
  }
  if (!tail.includes(`</${root}>`)) throw new Error('it is cut short. Export it again, and let the copy finish.');
}
