import type {TextLine} from './types';

/** Pixels, in a frame that is rotated so that the text is upright. */
interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** One recognized line, or several that are printed side by side. */
export interface Row extends Bounds {
  text: string;
  /** Mean advance of a character, in pixels. */
  characterWidth: number;
  lines: TextLine[];
}

export interface Paragraph extends Bounds {
  rows: Row[];
}

export const getHeight = ({top, bottom}: Bounds): number => bottom - top;

export const getCenterY = ({top, bottom}: Bounds): number => (top + bottom) / 2;

export const getMaxHeight = (first: Bounds, second: Bounds): number =>
  Math.max(getHeight(first), getHeight(second));

export const mergeBounds = (items: Bounds[]): Bounds => ({
  left: Math.min(...items.map(item => item.left)),
  right: Math.max(...items.map(item => item.right)),
  top: Math.min(...items.map(item => item.top)),
  bottom: Math.max(...items.map(item => item.bottom)),
});

export const sortFromTop = <Item extends Bounds>(items: Item[]): Item[] =>
  [...items].sort((first, second) => first.top - second.top);

/** Splits rows into the sequences that successors links together. */
export const collectChains = (
  rows: Row[],
  successors: Map<Row, Row>,
): Row[][] => {
  const linkedRows = new Set(successors.values());
  return rows
    .filter(row => !linkedRows.has(row))
    .map(firstRow => {
      const chain = [firstRow];
      let nextRow = successors.get(firstRow);
      while (nextRow) {
        chain.push(nextRow);
        nextRow = successors.get(nextRow);
      }
      return chain;
    });
};
