import {DOMParser} from '@xmldom/xmldom';
import {type ExcludeTagsOptions, load} from 'exifreader';
import noop from 'lodash/noop';
import {yieldAfterTimeSlice} from '../../analysis/batching';
import {findTag} from '../../analysis/metadata/tags';
import {concatBytes, decodeLatin1, decodeUtf8, encodeLatin1} from '../bytes';
import {wrapInJpeg} from '../jpeg/segments';
import type {BlockKind} from '../types';
import {convertTags} from './convertTags';
import {convertText} from './convertText';
import {inflateChunk} from './inflate';
import {mergeResults, type ParseResult} from './parseResult';
import {decodeRawProfile} from './rawProfile';
import {
  hasLatitudeEntry,
  hasMakerNoteEntry,
  hasSkippedPhotoshopResource,
} from './skippedData';
import {splitXmp} from './splitXmp';

const TIFF_HEADER_PATTERN = /II\*\0|MM\0\*/;
const MAX_EXIF_PREFIX_LENGTH = 64;
// Writers leave empty EXIF directories and IPTC resources up to this length.
const MAX_EMPTY_BLOCK_LENGTH = 64;
// A JPEG segment's identifier or a PNG chunk's keyword, after the headers.
const XMP_IDENTIFIER_PATTERN =
  /^[^]{0,32}(ns\.adobe\.com\/xap|XML:com\.adobe\.xmp\0\0)/;
const MIN_LONG_XMP_LENGTH = 4096;

// Without a handler, xmldom logs each fault that it recovers from.
const domParser = new DOMParser({onError: noop});

const getTiffBytes = (bytes: Uint8Array) => {
  const prefix = decodeLatin1(bytes.subarray(0, MAX_EXIF_PREFIX_LENGTH));
  return bytes.subarray(Math.max(prefix.search(TIFF_HEADER_PATTERN), 0));
};

const parseFile = async (
  bytes: Uint8Array,
  excludeTags?: ExcludeTagsOptions,
): Promise<ParseResult> => {
  const groups = await load(bytes, {
    async: true,
    expanded: true,
    computed: true,
    includeUnknown: true,
    excludeTags,
    domParser,
    decompress: {deflate: inflateChunk},
  });
  const rawProfile = decodeRawProfile(groups);
  if (rawProfile) {
    return parseBlock(rawProfile.kind, rawProfile.bytes);
  }
  const isLittleEndian = decodeLatin1(bytes.subarray(0, 2)) === 'II';
  const {tags, isComplete} = convertTags(groups, isLittleEndian);
  // exifreader reports most damage by returning nothing.
  const hasFailed = tags.length === 0 && bytes.length > MAX_EMPTY_BLOCK_LENGTH;
  return {tags, isComplete: isComplete && !hasFailed};
};

const parseExif = async (tiff: Uint8Array): Promise<ParseResult> => {
  // exifreader copies a maker note byte by byte, at 1 ms a kilobyte on Hermes.
  const {tags, isComplete} = await parseFile(tiff, {
    exif: ['MakerNote'],
    makerNotes: true,
  });
  // Some editors remove only the pointer to the GPS directory.
  const hasUnlinkedPosition =
    !findTag(tags, 'GPS:GPSLatitude') && hasLatitudeEntry(tiff);
  return {
    tags,
    isComplete: isComplete && !hasUnlinkedPosition && !hasMakerNoteEntry(tiff),
  };
};

/** An editing history can have thousands of elements, too many for one batch. */
const parseLongXmp = async (text: string): Promise<ParseResult> => {
  const results: ParseResult[] = [];
  for (const packet of splitXmp(text)) {
    await yieldAfterTimeSlice();
    results.push(
      await parseFile(concatBytes(wrapInJpeg('xmp', [encodeLatin1(packet)]))),
    );
  }
  return mergeResults(results);
};

const isSplittableXmp = (text: string) =>
  text.length >= MIN_LONG_XMP_LENGTH &&
  XMP_IDENTIFIER_PATTERN.test(text) &&
  !text.includes('<!');

const parseText = async (bytes: Uint8Array): Promise<ParseResult> => {
  const text = decodeLatin1(bytes);
  if (isSplittableXmp(text)) {
    return parseLongXmp(text);
  }
  const {tags, isComplete} = await parseFile(bytes);
  return {tags, isComplete: isComplete && !hasSkippedPhotoshopResource(bytes)};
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
