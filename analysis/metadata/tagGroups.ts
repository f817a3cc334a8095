import {splitTagKey, type TagGroup} from './tags';

// In display order.
const GROUP_TITLES: Record<TagGroup, string> = {
  EXIF: 'EXIF',
  GPS: 'GPS',
  IPTC: 'IPTC',
  XMP: 'XMP',
  PNG: 'PNG text',
  ICC: 'Color profile',
  File: 'File',
};

interface TagSection {
  title: string;
  data: {name: string; value: string}[];
}

/** Keeps the tags whose group title, name or value holds each word of query. */
export const groupTags = (
  allTags: Record<string, string>,
  query: string,
): TagSection[] => {
  const words = query.toLowerCase().split(/\s+/);
  const rows = Object.entries(allTags).map(([key, value]) => ({
    ...splitTagKey(key),
    value,
  }));
  return Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({
      title,
      data: rows
        .filter(row => row.group === group)
        .map(({name, value}) => ({name, value}))
        .filter(({name, value}) => {
          const searchedText = `${title} ${name} ${value}`.toLowerCase();
          return words.every(word => searchedText.includes(word));
        }),
    }))
    .filter(({data}) => data.length > 0);
};
