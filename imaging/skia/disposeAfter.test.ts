import {disposeAfter} from './disposeAfter';

it('disposes only after the operation', () => {
  const events = [];

  disposeAfter({dispose: () => events.push('dispose')}, () =>
    events.push('operation'),
  );

  expect(events).toEqual(['operation', 'dispose']);
});

it('disposes if the operation throws', () => {
  const dispose = jest.fn();
  const throwError = () => {
    throw new Error('operation failed');
  };

  expect(() => disposeAfter({dispose}, throwError)).toThrow('operation failed');
  expect(dispose).toHaveBeenCalledTimes(1);
});
