import {createTags} from '../../test/fixtures/tags';
import {buildAllTags} from './allTags';

const createManyTags = (count, text) =>
  Array.from({length: count}, (_item, index) => ({
    key: `XMP:Tag${1000 + index}`,
    text,
    value: text,
  }));

describe('buildAllTags', () => {
  it('omits a blank tag', () => {
    expect(buildAllTags(createTags({'EXIF:Artist': ''}))).toEqual({});
  });

  it.each([
    ['keeps 2,000 characters', 'a'.repeat(2000), 'a'.repeat(2000)],
    ['marks a longer value', 'a'.repeat(2001), `${'a'.repeat(1999)}…`],
    ['never splits an emoji', '🌵'.repeat(1001), `${'🌵'.repeat(999)}…`],
  ])('%s', (_name, text, expected) => {
    expect(buildAllTags(createTags({'XMP:title': text}))).toEqual({
      'XMP:title': expected,
    });
  });

  it('keeps 2,000 short tags', () => {
    expect(
      Object.keys(buildAllTags(createManyTags(2000, 'value'))),
    ).toHaveLength(2000);
  });

  it('counts the tags that exceed the size limit', () => {
    const allTags = buildAllTags(createManyTags(100, 'a'.repeat(2000)));
    expect(allTags['File:Tags not shown']).toBe('51');
  });

  it('stays under 300 KB with three-byte characters', () => {
    const allTags = buildAllTags(createManyTags(500, '仙'.repeat(1000)));
    expect(Buffer.byteLength(JSON.stringify(allTags))).toBeLessThan(300_000);
  });
});
