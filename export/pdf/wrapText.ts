type MeasureText = (text: string) => number;

// Soft hyphens, zero-width and direction marks, and variation selectors.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e]|[\ufe00-\ufe0f]/g;

/** Splits word into the fewest pieces that each fit maxWidth. */
const breakWord = (
  word: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] => {
  const pieces = [''];
  let pieceWidth = 0;
  for (const character of word) {
    const width = measureText(character);
    if (pieceWidth > 0 && pieceWidth + width > maxWidth) {
      pieces.push('');
      pieceWidth = 0;
    }
    pieces[pieces.length - 1] += character;
    pieceWidth += width;
  }
  return pieces;
};

/**
 * Produces at least one line, lazily, so that a caller can pause inside a long
 * paragraph. Any whitespace, including `\n`, separates words.
 */
export function* wrapText(
  text: string,
  maxWidth: number,
  measureText: MeasureText,
): Iterable<string> {
  // Text is drawn without shaping, so an accent must be part of its letter.
  const visibleText = text.normalize('NFC').replace(INVISIBLE_PATTERN, '');
  const spaceWidth = measureText(' ');
  let line = '';
  let lineWidth = Infinity;
  for (const word of visibleText.match(/\S+/g) ?? []) {
    lineWidth += spaceWidth + measureText(word);
    if (lineWidth <= maxWidth) {
      line += ` ${word}`;
      continue;
    }
    for (const piece of breakWord(word, maxWidth, measureText)) {
      if (line !== '') {
        yield line;
      }
      line = piece;
    }
    lineWidth = measureText(line);
  }
  yield line;
}
