import type {Tag} from '../../analysis/metadata/tags';
import {type ParseResult, UNREADABLE} from './parseResult';

// Any character below the space except for tabs and line breaks.
const CONTROL_CHARACTER_PATTERN = /[^\t\n\r -\uffff]/;
// Base64 or hexadecimal data, possibly in lines.
const ENCODED_DATA_PATTERN = /^[A-Za-z0-9+/=\r\n]{200}/;

/** Makes a tag of text, unless text is binary data. value defaults to the text. */
export const convertText = (
  key: string,
  rawText: string,
  value?: Tag['value'],
): ParseResult => {
  const text = rawText.replace(/\0+/g, ' ').trim();
  if (CONTROL_CHARACTER_PATTERN.test(text) || ENCODED_DATA_PATTERN.test(text)) {
    return UNREADABLE;
  }
  return {tags: [{key, text, value: value ?? text}], isComplete: true};
};
