import type {UnreadableReason} from './types';

export const FORMAT_VERSION = 1;

type ParseResult<Data> = {data: Data} | {reason: UnreadableReason};

export const serializeVersioned = (data: object) =>
  JSON.stringify({formatVersion: FORMAT_VERSION, data});

/** A text of null, which is a missing value, counts as damaged. */
export const parseVersioned = <Data>(
  text: string | null,
  isValid: (data: unknown) => data is Data,
): ParseResult<Data> => {
  try {
    const {formatVersion, data} = JSON.parse(text ?? '');
    if (formatVersion > FORMAT_VERSION) {
      return {reason: 'newerVersion'};
    }
    return formatVersion === FORMAT_VERSION && isValid(data)
      ? {data}
      : {reason: 'damaged'};
  } catch {
    return {reason: 'damaged'};
  }
};
