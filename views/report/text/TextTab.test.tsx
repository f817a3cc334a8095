import {createFullWidthLine} from '../../../test/analyzer-fake';
import {
  getScreen,
  pressButton,
  pressRole,
  renderReport,
} from '../../../test/render-app';
import {createServicesFake} from '../../../test/services-fake';

const renderLines = texts => {
  const services = createServicesFake();
  services.analyzer.textLines = texts.map((text, index) =>
    createFullWidthLine(text, 0.1 + index * 0.06),
  );
  return renderReport({tab: 'Text', services});
};

const PARAGRAPH_LINES = [
  'The first ferry leaves the har-',
  'bour at seven every morning.',
];

it('copies one block', async () => {
  const {services} = await renderReport({tab: 'Text'});

  await pressButton('Copy block 2');

  expect(services.clipboard.text).toBe('Open daily from 9 to 5');
});

it('confirms a copy with its word count', async () => {
  await renderReport({tab: 'Text'});

  await pressButton('Copy block 1');

  expect(getScreen().getByText('Copied 2 words')).toBeVisible();
});

it('joins the lines of a paragraph', async () => {
  await renderLines(PARAGRAPH_LINES);

  expect(
    getScreen().getByText(
      'The first ferry leaves the harbour at seven every morning.',
    ),
  ).toBeVisible();
});

it('copies the printed line breaks when joining is off', async () => {
  const {services} = await renderLines(PARAGRAPH_LINES);
  await pressRole('switch', 'Join lines into paragraphs');

  await pressButton('Copy all');

  expect(services.clipboard.text).toBe(
    'The first ferry leaves the har-\nbour at seven every morning.',
  );
});

it("makes a block's text selectable", async () => {
  await renderReport({tab: 'Text'});

  expect(getScreen().getByText('Harbour Museum')).toHaveProp(
    'selectable',
    true,
  );
});

it('shows an empty state when there is no text', async () => {
  await renderLines([]);

  expect(getScreen().getByText('No text found')).toBeVisible();
});
