import {pressButton, renderReport} from '../render-app';

it('copies all recognized text in reading order', async () => {
  const {services} = await renderReport({tab: 'Text'});

  await pressButton('Copy all');

  expect(services.clipboard.text).toBe(
    'Harbour Museum\n\nOpen daily from 9 to 5',
  );
});
