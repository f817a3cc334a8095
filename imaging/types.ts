import type {ImageHeader} from '../analysis/metadata/imageInfo';
import type {FilePart} from './bufferedReader';

export type BlockKind =
  /** A TIFF structure, after whatever prefix its container gives it. */
  | 'exif'
  /** XMP, IPTC or PNG text, as a JPEG or PNG file that holds nothing else. */
  | 'text'
  /** A color profile or another description of the pixels, wrapped likewise. */
  | 'encoding'
  /** The text of a JPEG comment. */
  | 'comment';

/** One unit of metadata, which is loaded and parsed on its own. */
export interface MetadataBlock {
  kind: BlockKind;
  parts: FilePart[];
}

/** What a file's structure shows before any tag is parsed. */
export interface Container {
  header: ImageHeader;
  blocks: MetadataBlock[];
  hasVideoBoxes: boolean;
  /** False if the file ends with image data, whatever its tags claim. */
  mayEndWithVideo: boolean;
  /** Searches for data besides the primary image and blocks, which can cost reads. */
  hasUnreadableData(): Promise<boolean>;
}
