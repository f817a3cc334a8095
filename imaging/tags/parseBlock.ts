import {DOMParser} from '@xmldom/xmldom';
import {load} from 'exifreader';
import noop from 'lodash/noop';
import {findTag} from '../../analysis/metadata/tags';
import {containsBytes, decodeLatin1, decodeUtf8, encodeLatin1} from '../bytes';
import type {BlockKind} from '../types';
import {convertTags} from './convertTags';
import {convertText} from './convertText';
import {inflateChunk} from './inflate';
import type {ParseResult} from './parseResult';

const TIFF_HEADER_PATTERN = /II\*\0|MM\0\*/;
const MAX_EXIF_PREFIX_LENGTH = 64;
// Writers leave empty EXIF directories and IPTC resources up to this length.
const MAX_EMPTY_BLOCK_LENGTH = 64;
// A GPSLatitude directory entry (tag 2, three rationals) in either byte order.
const LATITUDE_ENTRY_PATTERNS = [
  Uint8Array.of(2, 0, 5, 0, 3, 0, 0, 0),
  Uint8Array.of(2, 0, 5, 0, 0, 0, 3),
];
// Photoshop's thumbnail, EXIF and XMP resources, which exifreader skips.
const SKIPPED_RESOURCE_PATTERNS = [
  encodeLatin1('8BIM\x04\x0c'),
  encodeLatin1('8BIM\x04\x22'),
  encodeLatin1('8BIM\x04\x24'),
];

// Without a handler, xmldom logs each fault that it recovers from.
const domParser = new DOMParser({onError: noop});

const containsAny = (bytes: Uint8Array, patterns: Uint8Array[]) =>
  patterns.some(pattern => containsBytes(bytes, pattern));

const getTiffBytes = (bytes: Uint8Array) => {
  const prefix = decodeLatin1(bytes.subarray(0, MAX_EXIF_PREFIX_LENGTH));
  return bytes.subarray(Math.max(prefix.search(TIFF_HEADER_PATTERN), 0));
};

const parseFile = async (bytes: Uint8Array): Promise<ParseResult> => {
  const groups = await load(bytes, {
    async: true,
    expanded: true,
    computed: true,
    includeUnknown: true,
    domParser,
    decompress: {deflate: inflateChunk},
  });
  const isLittleEndian = decodeLatin1(bytes.subarray(0, 2)) === 'II';
  const {tags, isComplete} = convertTags(groups, isLittleEndian);
  // exifreader reports most damage by returning nothing.
  const hasFailed = tags.length === 0 && bytes.length > MAX_EMPTY_BLOCK_LENGTH;
  return {tags, isComplete: isComplete && !hasFailed};
};

const parseExif = async (tiff: Uint8Array): Promise<ParseResult> => {
  const {tags, isComplete} = await parseFile(tiff);
  // Some editors remove only the pointer to the GPS directory.
  const hasUnlinkedPosition =
    !findTag(tags, 'GPS:GPSLatitude') &&
    containsAny(tiff, LATITUDE_ENTRY_PATTERNS);
  return {tags, isComplete: isComplete && !hasUnlinkedPosition};
};

const parseText = async (bytes: Uint8Array): Promise<ParseResult> => {
  const {tags, isComplete} = await parseFile(bytes);
  const hasSkippedResource = containsAny(bytes, SKIPPED_RESOURCE_PATTERNS);
  return {tags, isComplete: isComplete && !hasSkippedResource};
};

/** May reject if the block is damaged. */
export const parseBlock = async (
  kind: BlockKind,
  bytes: Uint8Array,
): Promise<ParseResult> => {
  switch (kind) {
    case 'exif':
      return parseExif(getTiffBytes(bytes));
    case 'text':
      return parseText(bytes);
    case 'encoding':
      return {...(await parseFile(bytes)), isComplete: true};
    case 'comment':
      return convertText('File:Comment', decodeUtf8(bytes));
  }
};

export const parseOrientation = async (exifBytes: Uint8Array) =>
  convertTags(
    load(getTiffBytes(exifBytes), {
      expanded: true,
      computed: true,
      includeTags: {exif: ['Orientation']},
    }),
  );
