/** Kana and Chinese characters, which are written without spaces. */
export const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’»)]?$/;

/** The source of a pattern for a bullet or an enumerator, such as `•`, `2.` or `(b)`. */
export const LIST_MARKER_SOURCE =
  '([-–*+•·◦▪■□●○‣►✓✔☐☑]|\\(?\\d{1,2}[.)]|\\(?[a-zA-Z]\\)|[a-z]\\.)';

export const hasLowerCase = (text: string): boolean =>
  text !== text.toUpperCase();

export const hasUpperCase = (text: string): boolean =>
  text !== text.toLowerCase();

export const startsInLowerCase = (text: string): boolean =>
  hasLowerCase(text.charAt(0));

export const endsSentence = (text: string): boolean =>
  SENTENCE_END_PATTERN.test(text.slice(-2));
