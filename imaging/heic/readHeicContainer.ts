import union from 'lodash/union';
import type {ColorCodePoints} from '../../analysis/metadata/colorSpace';
import {AppError} from '../../services/AppError';
import type {BufferedReader} from '../bufferedReader';
import {decodeLatin1} from '../bytes';
import {wrapInJpeg} from '../jpeg/segments';
import {hasTrailer} from '../trailer';
import type {Container, MetadataBlock} from '../types';
import {findBox, openBox, readBoxes} from './boxes';
import {
  findAttachedItems,
  getCodingProperties,
  type HeicItem,
  type ItemDirectory,
  readItemDirectory,
} from './items';
import {readHeicHeader} from './readHeicHeader';

const KNOWN_BOX_TYPES = ['ftyp', 'meta', 'mdat', 'free', 'skip'];
const VIDEO_BOX_TYPES = ['moov', 'mpvd'];
const IMAGE_ITEM_TYPES = ['hvc1', 'grid', 'iden', 'iovl', 'tmap'];
const XMP_ITEM_TYPE = 'application/rdf+xml';
const METADATA_ITEM_TYPES = ['Exif', XMP_ITEM_TYPE];
// Vendor data, descriptions and timestamps, which exifreader doesn't parse.
const UNREADABLE_PROPERTY_TYPES = ['uuid', 'udes', 'altt', 'crtt', 'mdft'];
const COLOR_TYPE_LENGTH = 4;
// The sequence number and the segment count of a profile in one JPEG segment.
const ICC_SEQUENCE = Uint8Array.of(1, 1);

const getItemBlocks = ({type, extents}: HeicItem): MetadataBlock[] => {
  if (type === XMP_ITEM_TYPE) {
    return [{kind: 'text', parts: wrapInJpeg('xmp', extents)}];
  }
  return type === 'Exif' ? [{kind: 'exif', parts: extents}] : [];
};

const readColorProperties = async (
  reader: BufferedReader,
  directory: ItemDirectory,
) => {
  let codePoints: ColorCodePoints | undefined;
  let profileBlock: MetadataBlock | undefined;
  const properties = getCodingProperties(directory);
  for (const box of properties.filter(({type}) => type === 'colr')) {
    const cursor = await openBox(reader, box);
    if (cursor.readText(COLOR_TYPE_LENGTH) === 'nclx') {
      codePoints ??= {
        primaries: cursor.readUint(2),
        transfer: cursor.readUint(2),
      };
    } else {
      const profile = {start: box.start + COLOR_TYPE_LENGTH, end: box.end};
      const parts = wrapInJpeg('icc', [ICC_SEQUENCE, profile]);
      profileBlock ??= {kind: 'encoding', parts};
    }
  }
  return {codePoints, blocks: profileBlock ? [profileBlock] : []};
};

/** boxesEnd is the end of the last complete top-level box. */
const assertItemsPresent = async (
  reader: BufferedReader,
  items: HeicItem[],
  boxesEnd: number,
) => {
  const {fileSize} = reader;
  const nextBoxType = decodeLatin1(await reader.readBytes(boxesEnd + 4, 4));
  // While mdat is complete, a metadata item beyond the end only has a bad offset.
  const truncatedItem = items.find(
    ({type, extents}) =>
      (IMAGE_ITEM_TYPES.includes(type) || nextBoxType === 'mdat') &&
      extents.some(({end}) => end > fileSize),
  );
  if (truncatedItem) {
    throw new AppError(
      'truncatedFile',
      `HEIC item ${truncatedItem.id} exceeds fileSize ${fileSize}`,
    );
  }
};

/** True for vendor items, and for images that are no part of the primary image. */
const hasUnreadableItem = ({primaryItem, items, references}: ItemDirectory) => {
  const dependentIds = new Set(
    references.flatMap(({type, fromId, toIds}) =>
      type === 'dimg' && !toIds.includes(primaryItem.id) ? toIds : [fromId],
    ),
  );
  const isReadable = ({id, type}: HeicItem) =>
    IMAGE_ITEM_TYPES.includes(type)
      ? id === primaryItem.id || dependentIds.has(id)
      : METADATA_ITEM_TYPES.includes(type);
  return (
    !items.every(isReadable) ||
    primaryItem.properties.some(({type}) =>
      UNREADABLE_PROPERTY_TYPES.includes(type),
    )
  );
};

export const readHeicContainer = async (
  reader: BufferedReader,
): Promise<Container> => {
  const {fileSize} = reader;
  const boxes = await readBoxes(reader, {start: 0, end: fileSize});
  const meta = findBox(boxes, 'meta');
  if (!meta) {
    throw new AppError(
      'truncatedFile',
      `No complete HEIC meta box within fileSize ${fileSize}`,
    );
  }
  const directory = await readItemDirectory(reader, meta);
  const header = await readHeicHeader(reader, directory);
  const boxesEnd = boxes[boxes.length - 1].end;
  await assertItemsPresent(reader, directory.items, boxesEnd);
  const hasVendorData =
    boxes.some(({type}) => !KNOWN_BOX_TYPES.includes(type)) ||
    (await hasTrailer(reader, boxesEnd));
  const color = await readColorProperties(reader, directory);
  // The first value of a tag wins, so the primary image's metadata goes first.
  const items = union(findAttachedItems(directory, 'cdsc'), directory.items);
  return {
    header: {...header, codePoints: color.codePoints},
    blocks: [...color.blocks, ...items.flatMap(getItemBlocks)],
    hasVideoBoxes: boxes.some(({type}) => VIDEO_BOX_TYPES.includes(type)),
    mayEndWithVideo: hasVendorData,
    hasUnreadableData: async () =>
      hasVendorData || hasUnreadableItem(directory),
  };
};
