import {UNSPACED_SCRIPT_PATTERN} from './characters';

const UNSPACED_CHARACTERS_PATTERN = new RegExp(UNSPACED_SCRIPT_PATTERN, 'g');
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

/** Lone punctuation is not a word. Each Chinese or Japanese character is one. */
export const countWords = (text: string): number =>
  text
    .replace(UNSPACED_CHARACTERS_PATTERN, ' $& ')
    .split(/\s+/)
    .filter(token => ALPHANUMERIC_PATTERN.test(token)).length;
