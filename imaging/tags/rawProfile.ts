import {fromHex} from '@exodus/bytes/hex.js';
import type {ExpandedTags} from 'exifreader';
import {concatBytes} from '../bytes';
import {wrapInJpeg} from '../jpeg/segments';
import type {BlockKind} from '../types';

// ImageMagick and GIMP store a metadata block as text: type, length, hex digits.
const RAW_PROFILE_HEADER_PATTERN = /^\n([^\n]+)\n *\d+\n/;

/**
 * Decodes a PNG raw profile that exifreader returned as text. Returns null for
 * other text, and throws for a profile of an unknown type.
 */
export const decodeRawProfile = ({
  pngText = {},
}: ExpandedTags): {kind: BlockKind; bytes: Uint8Array} | null => {
  const text = String(Object.values(pngText)[0]?.value ?? '');
  const match = RAW_PROFILE_HEADER_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [header, type] = match;
  const bytes = fromHex(text.slice(header.length).replace(/\s/g, ''));
  switch (type.toLowerCase()) {
    case 'app1':
      return {kind: 'exif', bytes};
    case 'xmp':
      return {kind: 'text', bytes: concatBytes(wrapInJpeg('xmp', [bytes]))};
    case '8bim':
      return {
        kind: 'text',
        bytes: concatBytes(wrapInJpeg('photoshop', [bytes])),
      };
    default:
      throw new Error(`Unknown raw profile type ${type}`);
  }
};
