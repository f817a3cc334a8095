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

/** Returns at least one line. Any whitespace, including `\n`, separates words. */
export const wrapText = (
  text: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] => {
  // Text is drawn without shaping, so an accent must be part of its letter.
  const visibleText = text.normalize('NFC').replace(INVISIBLE_PATTERN, '');
  const spaceWidth = measureText(' ');
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const word of visibleText.trim().split(/\s+/)) {
    const wordWidth = measureText(word);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lines[lines.length - 1] += ` ${word}`;
      lineWidth += spaceWidth + wordWidth;
    } else if (wordWidth <= maxWidth) {
      lines.push(word);
      lineWidth = wordWidth;
    } else {
      lines.push(...breakWord(word, maxWidth, measureText));
      lineWidth = measureText(lines[lines.length - 1]);
    }
  }
  return lines;
};
