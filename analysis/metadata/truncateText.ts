const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** maxLength counts UTF-16 code units and includes the ellipsis. */
export const truncateText = (text: string, maxLength: number) => {
  if (text.length <= maxLength) {
    return text;
  }
  const prefix = text.slice(0, maxLength - 1);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
};
