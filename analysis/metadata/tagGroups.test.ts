import {groupTags} from './tagGroups';

const ALL_TAGS = {
  'PNG:date:create': '2024-07-16',
  'ICC:ICC Description': 'Display P3',
  'EXIF:Make': 'Canon',
  'EXIF:LensModel': 'RF50mm (STM)',
};

describe('groupTags', () => {
  it('lists every tag by group for an empty query', () => {
    expect(groupTags(ALL_TAGS, '')).toEqual([
      {
        title: 'EXIF',
        data: [
          {name: 'Make', value: 'Canon'},
          {name: 'LensModel', value: 'RF50mm (STM)'},
        ],
      },
      {title: 'PNG text', data: [{name: 'date:create', value: '2024-07-16'}]},
      {
        title: 'Color profile',
        data: [{name: 'ICC Description', value: 'Display P3'}],
      },
    ]);
  });

  it.each([
    [' CANON ', ['Make']],
    ['lens model', ['LensModel']],
    ['exif', ['Make', 'LensModel']],
    ['(stm', ['LensModel']],
  ])('matches %j to %j', (query, expected) => {
    const rows = groupTags(ALL_TAGS, query).flatMap(({data}) => data);
    expect(rows.map(({name}) => name)).toEqual(expected);
  });

  it('gives no section when nothing matches', () => {
    expect(groupTags(ALL_TAGS, 'nikon')).toEqual([]);
  });
});
