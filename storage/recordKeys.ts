type RecordPart = 'summary' | 'report';

// An id becomes a directory name, so it can hold no dot or slash.
const RECORD_KEY_PATTERN = /^(summary|report):([\w-]+)$/;

export const getRecordKey = (part: RecordPart, id: string) => `${part}:${id}`;

/** Returns the id of each record that has the given part among keys. */
export const findRecordIds = (keys: readonly string[], part: RecordPart) =>
  keys.flatMap(key => {
    const match = RECORD_KEY_PATTERN.exec(key);
    return match?.[1] === part ? [match[2]] : [];
  });
