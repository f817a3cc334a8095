const ROOT_PATTERN = /<(x:xmpmeta|rdf:RDF)\b/;
const TAG_PATTERN = /<\/?([\w:.-]+)(?:[^<>"']|"[^<"]*"|'[^<']*')*>/g;
// The attributes that affect how an element's children are read.
const CONTEXT_ATTRIBUTE_PATTERN =
  /\s(xmlns[\w:.-]*|rdf:parseType)\s*=\s*("[^"]*"|'[^']*')/g;

/** Hermes parses about five elements a millisecond. */
const ELEMENTS_PER_PACKET = 50;

interface OpenElement {
  name: string;
  startTag: string;
}

const formatStartTags = (elements: OpenElement[]) =>
  elements
    .map(
      ({name, startTag}) =>
        `<${name}${startTag.match(CONTEXT_ATTRIBUTE_PATTERN)?.join('') ?? ''}>`,
    )
    .join('');

const formatEndTags = (elements: OpenElement[]) =>
  elements
    .map(({name}) => `</${name}>`)
    .reverse()
    .join('');

/**
 * Cuts the XMP in text between sibling elements, into short packets that
 * together hold the same properties. Each repeats the ancestors of its start.
 * text must have no comment or CDATA section, which can contain tags.
 */
export function* splitXmp(text: string): Generator<string> {
  const xml = text.slice(Math.max(text.search(ROOT_PATTERN), 0));
  const ancestors: OpenElement[] = [];
  let packet = {prefix: '', start: 0, elementCount: 0};
  let followsSibling = false;

  for (const {0: tag, 1: name, index} of xml.matchAll(TAG_PATTERN)) {
    const isStartTag = !tag.startsWith('</');
    if (
      isStartTag &&
      followsSibling &&
      packet.elementCount >= ELEMENTS_PER_PACKET
    ) {
      yield (
        packet.prefix +
        xml.slice(packet.start, index) +
        formatEndTags(ancestors)
      );
      packet = {
        prefix: formatStartTags(ancestors),
        start: index,
        elementCount: 0,
      };
    }
    if (isStartTag) {
      ancestors.push({name, startTag: tag});
      packet.elementCount += 1;
    }
    followsSibling = !isStartTag || tag.endsWith('/>');
    if (followsSibling) {
      ancestors.pop();
    }
    if (ancestors.length === 0) {
      yield packet.prefix + xml.slice(packet.start, index + tag.length);
      return;
    }
  }
  throw new Error(`XMP ends with ${ancestors.length} open elements`);
}
