import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';
import {yieldAfterTimeSlice} from '../../analysis/batching';
import {type BufferedReader, getPartLength, readParts} from '../bufferedReader';
import type {BlockKind, MetadataBlock} from '../types';
import {parseBlock, parseOrientation} from './parseBlock';
import {
  mergeResults,
  NO_TAGS,
  type ParseResult,
  UNREADABLE,
} from './parseResult';

// A block is parsed in one synchronous call, so its length bounds that batch.
const MAX_BLOCK_LENGTHS: Record<BlockKind, number> = {
  exif: 256 * 1024,
  text: 256 * 1024,
  comment: 64 * 1024,
  encoding: 1024 * 1024,
};
const MAX_BLOCK_COUNT = 200;

const isWithinLimit = ({kind, parts}: MetadataBlock) =>
  sumBy(parts, getPartLength) <= MAX_BLOCK_LENGTHS[kind];

const selectBlocks = (blocks: MetadataBlock[]) =>
  blocks.filter(isWithinLimit).slice(0, MAX_BLOCK_COUNT);

/** An encoding block holds nothing personal, even if it can't be parsed. */
const getFailureResult = ({kind}: MetadataBlock) =>
  kind === 'encoding' ? NO_TAGS : UNREADABLE;

/** Parses each block once. A damaged block doesn't affect the others. */
export const readTags = async (
  reader: BufferedReader,
  blocks: MetadataBlock[],
): Promise<ParseResult> => {
  const selectedBlocks = selectBlocks(blocks);
  const results = difference(blocks, selectedBlocks).map(getFailureResult);
  for (const block of selectedBlocks) {
    const bytes = await readParts(reader, block.parts);
    results.push(
      await parseBlock(block.kind, bytes).catch(() => getFailureResult(block)),
    );
    await yieldAfterTimeSlice();
  }
  return mergeResults(results);
};

/** Reads the Orientation tags alone, which skips the cost of maker notes. */
export const readOrientationTags = async (
  reader: BufferedReader,
  blocks: MetadataBlock[],
) => {
  const results: ParseResult[] = [];
  for (const {kind, parts} of selectBlocks(blocks)) {
    if (kind === 'exif') {
      const bytes = await readParts(reader, parts);
      results.push(await parseOrientation(bytes).catch(() => UNREADABLE));
    }
  }
  return mergeResults(results).tags;
};
