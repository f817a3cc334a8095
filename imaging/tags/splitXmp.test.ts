import fc from 'fast-check';
import {createXmp, createXmpSegment} from '../../test/fixtures/metadata';
import {readSegmentExif} from '../../test/read-metadata';
import {splitXmp} from './splitXmp';

const createHistory = stepCount => {
  const steps = Array.from(
    {length: stepCount},
    (_, index) =>
      `<rdf:li rdf:parseType="Resource"><app:Step>é${index}</app:Step></rdf:li>`,
  );
  return `<app:History><rdf:Seq>${steps.join('')}</rdf:Seq></app:History>`;
};

const readXmpExif = properties => readSegmentExif(createXmpSegment(properties));

it('repeats only the namespaces of an ancestor after a split', () => {
  const packets = [
    ...splitXmp(
      `<rdf:RDF xmlns:a="urn:a" a:b="1">${'<a:c/>'.repeat(51)}</rdf:RDF>`,
    ),
  ];

  expect(packets).toEqual([
    `<rdf:RDF xmlns:a="urn:a" a:b="1">${'<a:c/>'.repeat(49)}</rdf:RDF>`,
    '<rdf:RDF xmlns:a="urn:a"><a:c/><a:c/></rdf:RDF>',
  ]);
});

it('rejects XMP that is truncated at any length', () => {
  const xmp = createXmp(createHistory(60)).toString();

  fc.assert(
    fc.property(fc.nat(xmp.length - 1), length => {
      expect(() => [...splitXmp(xmp.slice(0, length))]).toThrow(
        /open elements/,
      );
    }),
    {seed: 1},
  );
});

it('keeps every item of a list that spans packets', async () => {
  const {allTags} = await readXmpExif(createHistory(200));

  expect(allTags['XMP:History.Step'].split(', ')).toEqual(
    Array.from({length: 200}, (_, index) => `é${index}`),
  );
});

it.each([
  ['a long history', createHistory(200)],
  ['a comment with tags', `${createHistory(200)}<!-- </rdf:RDF> -->`],
])('finds a position after %s', async (_name, properties) => {
  const {latitude} = await readXmpExif(
    `${properties}<exif:GPSLatitude>48,30N</exif:GPSLatitude><exif:GPSLongitude>2,15E</exif:GPSLongitude>`,
  );

  expect(latitude).toBe(48.5);
});
