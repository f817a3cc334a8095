import {fireEventAsync} from '@testing-library/react-native';
import {createJpeg} from '../../test/fixtures/containers';
import {createXmpSegment} from '../../test/fixtures/metadata';
import {getScreen, pressButton, renderReport} from '../../test/render-app';

const renderAllTags = async bytes => {
  const app = await renderReport({tab: 'Metadata', bytes});
  await pressButton(/^Browse \d+ tags$/);
  return app;
};

const searchTags = query =>
  fireEventAsync.changeText(getScreen().getByLabelText('Search tags'), query);

const getRowLabels = () =>
  getScreen()
    .getAllByHintText('Copies the value')
    .map(row => row.props.accessibilityLabel);

it('shows only the tags that match the search', async () => {
  await renderAllTags();

  await searchTags('eos r6');

  expect(getRowLabels()).toEqual(['Model, Canon EOS R6']);
});

it('shows an empty state when no tag matches', async () => {
  await renderAllTags();

  await searchTags('zebra');

  expect(getScreen().getByText('No matching tags')).toBeVisible();
});

it('copies a value on a tap', async () => {
  const {services} = await renderAllTags();

  await pressButton('Make, Canon');

  expect(services.clipboard.text).toBe('Canon');
});

it('renders 15 rows of 2,000 tags', async () => {
  const properties = Array.from(
    {length: 2000},
    (_, index) => `<app:T${index}>1</app:T${index}>`,
  );

  await renderAllTags(
    createJpeg({segments: [createXmpSegment(properties.join(''))]}),
  );

  expect(getRowLabels()).toHaveLength(15);
});
