import fs from 'node:fs';
import path from 'node:path';
import omit from 'lodash/omit';
import {strings} from './strings';

const POLICY_PATH = path.join(__dirname, '../../PRIVACY-POLICY.md');

it('has the same sections as PRIVACY-POLICY.md', () => {
  const screenBlocks = Object.values(omit(strings, 'title')).flatMap(
    ({title, paragraphs}) => [`## ${title}`, ...paragraphs],
  );

  const policyBlocks = fs
    .readFileSync(POLICY_PATH, 'utf8')
    .trim()
    .split(/(?:\r?\n){2}/);

  expect(policyBlocks).toEqual([
    '# Stillscope privacy policy',
    ...screenBlocks,
  ]);
});
