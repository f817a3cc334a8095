import type {ExpandedTags} from 'exifreader';
import castArray from 'lodash/castArray';
import omit from 'lodash/omit';
import type {TagGroup} from '../../analysis/metadata/tags';
import {
  convertExifTag,
  type ExifReaderTag,
  isUnknownName,
} from './convertExifTag';
import {convertText} from './convertText';
import {
  mergeResults,
  NO_TAGS,
  type ParseResult,
  UNREADABLE,
} from './parseResult';

// exifreader's text for a PNG chunk that could not be inflated.
const INFLATE_FAILURE_TEXT = '<text using unknown compression>';

interface DescribedTag {
  description: string | number;
}

interface XmpTag extends DescribedTag {
  value: string | XmpTag[] | Record<string, XmpTag>;
}

const convertGroup = <GroupTag>(
  tagsByName: object | undefined,
  convertTag: (name: string, tag: GroupTag) => ParseResult,
) =>
  mergeResults(
    Object.entries(tagsByName ?? {}).map(([name, tag]) =>
      convertTag(name, tag),
    ),
  );

/** A repeated IPTC tag, such as Keywords, is an array. */
const convertDescriptions = (group: TagGroup, tagsByName?: object) =>
  convertGroup(tagsByName, (name, tag: DescribedTag | DescribedTag[]) => {
    const text = castArray(tag)
      .map(({description}) => description)
      .join(', ');
    return text === INFLATE_FAILURE_TEXT || isUnknownName(name)
      ? UNREADABLE
      : convertText(`${group}:${name}`, text);
  });

/** Flattens a structure into paths, such as `LocationShown.City`. */
const convertXmpTag = (path: string, tag: XmpTag): ParseResult => {
  const {value, description} = tag;
  if (typeof value === 'string') {
    return convertText(`XMP:${path}`, String(description), value.trim());
  }
  if (Array.isArray(value)) {
    return mergeResults(value.map(item => convertXmpTag(path, item)));
  }
  // A structure in an array is the record of its fields, without a wrapper.
  const fields = typeof description === 'string' ? value : tag;
  return convertGroup(fields, (name, field: XmpTag) =>
    convertXmpTag(`${path}.${name}`, field),
  );
};

/** isLittleEndian is the byte order of UTF-16 text in the EXIF group. */
export const convertTags = (groups: ExpandedTags, isLittleEndian = false) =>
  mergeResults([
    convertGroup(groups.exif, (name, tag: ExifReaderTag) =>
      convertExifTag(name, tag, isLittleEndian),
    ),
    convertGroup(omit(groups.xmp, '_raw'), convertXmpTag),
    convertDescriptions('IPTC', groups.iptc),
    convertDescriptions('PNG', groups.pngText),
    convertDescriptions('ICC', groups.icc),
    convertDescriptions('File', {
      ...omit(groups.file, 'FileType'),
      ...omit(groups.png, Object.keys(groups.pngText ?? {})),
      ...groups.jfif,
    }),
    // A thumbnail has its own tags, and can show what was cropped away.
    groups.thumbnail?.image ? UNREADABLE : NO_TAGS,
  ]);
