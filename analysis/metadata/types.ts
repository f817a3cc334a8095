export type ImageFormat = 'JPEG' | 'HEIC' | 'PNG';

export interface ImageInfo {
  /** Stored dimensions of the primary image, before orientation. */
  width: number;
  height: number;
  megapixels: number;
  fileSizeBytes: number;
  format: ImageFormat;
  colorSpace: string;
  /** Bits per sample. */
  bitDepth: number;
  hasAlpha: boolean;
  /** EXIF orientation, 1 to 8. */
  orientation: number;
  /** After orientation, such as `4:3`. */
  aspectRatio: string;
}

/** `blank` means that GPS tags exist but hold no position. */
export type PositionStatus = 'present' | 'absent' | 'blank';

/** A kind of personal information that a file holds or may hold. */
export type Disclosure =
  | 'position'
  | 'placeNames'
  | 'cellTower'
  | 'owner'
  | 'serialNumbers'
  | 'date'
  | 'camera'
  | 'description'
  | 'embeddedVideo'
  | 'unreadableData';

export interface ExifData {
  make: string | null;
  model: string | null;
  lens: string | null;
  fNumber: number | null;
  /** Seconds. */
  exposureTime: number | null;
  /** Millimeters. */
  focalLength: number | null;
  iso: number | null;
  /** The camera's wall-clock time as `YYYY-MM-DDTHH:mm:ss`, without a zone. */
  takenAt: string | null;
  /** Signed decimal degrees. */
  latitude: number | null;
  longitude: number | null;
  /** Meters above sea level. */
  altitude: number | null;
  positionStatus: PositionStatus;
  disclosures: Disclosure[];
  /** Keyed by `<group>:<tag name>`, such as `EXIF:Make`. */
  allTags: Record<string, string>;
}

/** The result of parsing an image file's headers once. */
export interface PhotoMetadata {
  imageInfo: ImageInfo;
  exif: ExifData;
}
