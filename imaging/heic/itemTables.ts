import times from 'lodash/times';
import {AppError} from '../../services/AppError';
import type {ByteRange} from '../../services/FileStore';
import type {BufferedReader} from '../bufferedReader';
import {
  getRequiredBox,
  type HeicBox,
  openBox,
  openFullBox,
  readBoxes,
  readFullBoxChildren,
} from './boxes';

// The layouts are those of ISO/IEC 14496-12, section 8.11.

const IDAT_CONSTRUCTION_METHOD = 1;

export interface ItemReference {
  type: string;
  fromId: number;
  toIds: number[];
}

const getIdLength = (version: number) => (version === 0 ? 2 : 4);

export const readPrimaryId = async (reader: BufferedReader, pitm: HeicBox) => {
  const {version, cursor} = await openFullBox(reader, pitm);
  return cursor.readUint(getIdLength(version));
};

/** Maps an item ID to its four-character type or, if it has one, its MIME type. */
export const readItemTypes = async (reader: BufferedReader, iinf: HeicBox) => {
  const countLength = getIdLength((await openFullBox(reader, iinf)).version);
  const typesById = new Map<number, string>();
  for (const entry of await readFullBoxChildren(reader, iinf, countLength)) {
    const {version, cursor} = await openFullBox(reader, entry);
    const id = cursor.readUint(version < 3 ? 2 : 4);
    cursor.skipBytes(2); // item_protection_index
    const type = cursor.readText(4);
    const [, mimeType] = cursor.readRemainingText().split('\0');
    typesById.set(id, type === 'mime' && mimeType ? mimeType : type);
  }
  return typesById;
};

/** Maps an item ID to the file ranges of its data. */
export const readItemExtents = async (
  reader: BufferedReader,
  iloc: HeicBox,
  idatStart: number,
) => {
  const {version, cursor} = await openFullBox(reader, iloc);
  const fieldSizes = cursor.readUint(2);
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 0xf;
  const baseOffsetSize = (fieldSizes >> 4) & 0xf;
  const indexSize = version === 0 ? 0 : fieldSizes & 0xf;
  const idLength = version < 2 ? 2 : 4;
  if (lengthSize === 0) {
    throw new AppError('damagedFile', 'iloc length_size must not be 0');
  }
  const extentsById = new Map<number, ByteRange[]>();
  const itemCount = cursor.readUint(idLength);
  for (let index = 0; index < itemCount; index++) {
    const id = cursor.readUint(idLength);
    const method = version === 0 ? 0 : cursor.readUint(2) & 0xf;
    cursor.skipBytes(2); // data_reference_index
    const origin = method === IDAT_CONSTRUCTION_METHOD ? idatStart : 0;
    const baseOffset = origin + cursor.readUint(baseOffsetSize);
    const extents = times(cursor.readUint(2), () => {
      cursor.skipBytes(indexSize);
      const start = baseOffset + cursor.readUint(offsetSize);
      return {start, end: start + cursor.readUint(lengthSize)};
    });
    extentsById.set(id, extents);
  }
  return extentsById;
};

/** Maps an item ID to its property boxes. */
export const readItemProperties = async (
  reader: BufferedReader,
  iprp: HeicBox,
) => {
  const children = await readBoxes(reader, iprp);
  const properties = await readBoxes(reader, getRequiredBox(children, 'ipco'));
  const propertiesById = new Map<number, HeicBox[]>();
  for (const ipma of children.filter(({type}) => type === 'ipma')) {
    const {version, flags, cursor} = await openFullBox(reader, ipma);
    // The top bit marks an essential property. Indexes start at 1.
    const readIndex = () =>
      flags & 1 ? cursor.readUint(2) & 0x7fff : cursor.readUint(1) & 0x7f;
    const itemCount = cursor.readUint(4);
    for (let index = 0; index < itemCount; index++) {
      const id = cursor.readUint(getIdLength(version));
      const boxes = times(
        cursor.readUint(1),
        () => properties[readIndex() - 1],
      );
      propertiesById.set(id, boxes.filter(Boolean));
    }
  }
  return propertiesById;
};

export const readItemReferences = async (
  reader: BufferedReader,
  iref: HeicBox,
) => {
  const idLength = getIdLength((await openFullBox(reader, iref)).version);
  const references: ItemReference[] = [];
  for (const box of await readFullBoxChildren(reader, iref)) {
    const cursor = await openBox(reader, box);
    references.push({
      type: box.type,
      fromId: cursor.readUint(idLength),
      toIds: times(cursor.readUint(2), () => cursor.readUint(idLength)),
    });
  }
  return references;
};
