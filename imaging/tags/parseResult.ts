import type {Tag} from '../../analysis/metadata/tags';

export interface ParseResult {
  tags: Tag[];
  /** False if some of the input is not represented in tags. */
  isComplete: boolean;
}

export const NO_TAGS: ParseResult = {tags: [], isComplete: true};

export const UNREADABLE: ParseResult = {tags: [], isComplete: false};

export const mergeResults = (results: ParseResult[]): ParseResult => ({
  tags: results.flatMap(({tags}) => tags),
  isComplete: results.every(({isComplete}) => isComplete),
});
