import {containsBytes, encodeLatin1} from '../bytes';

// These searches find data in a block that exifreader doesn't return.

// UNDEFINED is the standard. Some cameras write BYTE, ASCII or LONG.
const MAKER_NOTE_TYPES = [7, 1, 2, 4];

// The start of a directory entry (tag, type, count), in each byte order.
const MAKER_NOTE_PATTERNS = MAKER_NOTE_TYPES.flatMap(type => [
  Uint8Array.of(0x7c, 0x92, type, 0),
  Uint8Array.of(0x92, 0x7c, 0, type),
]);
// A leading zero is left out, since each zero byte would be a candidate.
const LATITUDE_PATTERNS = [
  Uint8Array.of(2, 0, 5, 0, 3, 0, 0, 0),
  Uint8Array.of(2, 0, 5, 0, 0, 0, 3),
];

// Photoshop's thumbnail, EXIF and XMP resources.
const RESOURCE_PATTERNS = ['8BIM\x04\x0c', '8BIM\x04\x22', '8BIM\x04\x24'].map(
  encodeLatin1,
);

const containsAny = (bytes: Uint8Array, patterns: Uint8Array[]) =>
  patterns.some(pattern => containsBytes(bytes, pattern));

export const hasMakerNoteEntry = (tiff: Uint8Array) =>
  containsAny(tiff, MAKER_NOTE_PATTERNS);

export const hasLatitudeEntry = (tiff: Uint8Array) =>
  containsAny(tiff, LATITUDE_PATTERNS);

export const hasSkippedPhotoshopResource = (bytes: Uint8Array) =>
  containsAny(bytes, RESOURCE_PATTERNS);
