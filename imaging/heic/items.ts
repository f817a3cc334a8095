import {AppError} from '../../services/AppError';
import type {ByteRange} from '../../services/FileStore';
import type {BufferedReader} from '../bufferedReader';
import {
  findBox,
  getRequiredBox,
  type HeicBox,
  readFullBoxChildren,
} from './boxes';
import {
  type ItemReference,
  readItemExtents,
  readItemProperties,
  readItemReferences,
  readItemTypes,
  readPrimaryId,
} from './itemTables';

/** An image, a tile or a metadata block. */
export interface HeicItem {
  id: number;
  type: string;
  extents: ByteRange[];
  properties: HeicBox[];
}

export interface ItemDirectory {
  primaryItem: HeicItem;
  items: HeicItem[];
  references: ItemReference[];
}

export const readItemDirectory = async (
  reader: BufferedReader,
  meta: HeicBox,
): Promise<ItemDirectory> => {
  const boxes = await readFullBoxChildren(reader, meta);
  const getBox = (type: string) => getRequiredBox(boxes, type);
  const iref = findBox(boxes, 'iref');
  const idatStart = findBox(boxes, 'idat')?.start ?? 0;

  const primaryId = await readPrimaryId(reader, getBox('pitm'));
  const types = await readItemTypes(reader, getBox('iinf'));
  const references = iref ? await readItemReferences(reader, iref) : [];
  const properties = await readItemProperties(reader, getBox('iprp'));
  const extents = await readItemExtents(reader, getBox('iloc'), idatStart);

  const items = Array.from(types, ([id, type]) => ({
    id,
    type,
    extents: extents.get(id) ?? [],
    properties: properties.get(id) ?? [],
  }));
  const primaryItem = items.find(({id}) => id === primaryId);
  if (!primaryItem) {
    throw new AppError('damagedFile', `HEIC lacks primary item ${primaryId}`);
  }
  return {primaryItem, items, references};
};

/** Returns the items that have a reference of referenceType to the primary item. */
export const findAttachedItems = (
  {primaryItem, items, references}: ItemDirectory,
  referenceType: string,
) => {
  const ids = references
    .filter(
      ({type, toIds}) =>
        type === referenceType && toIds.includes(primaryItem.id),
    )
    .map(({fromId}) => fromId);
  return items.filter(({id}) => ids.includes(id));
};

/** Returns the first input of a derived image, such as a grid's first tile. */
const findFirstInput = (
  {items, references}: ItemDirectory,
  item: HeicItem | undefined,
) => {
  const reference = references.find(
    ({type, fromId}) => type === 'dimg' && fromId === item?.id,
  );
  return items.find(({id}) => id === reference?.toIds[0]);
};

/**
 * Returns the primary item's properties, then those of its coded input. That is
 * at most two derivations away: a cropped or rotated view of a grid of tiles.
 */
export const getCodingProperties = (directory: ItemDirectory) => {
  const input = findFirstInput(directory, directory.primaryItem);
  return [
    directory.primaryItem,
    input,
    findFirstInput(directory, input),
  ].flatMap(item => item?.properties ?? []);
};
