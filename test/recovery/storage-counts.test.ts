import countBy from 'lodash/countBy';
import {retryStep} from '../../store/thunks/retryStep';
import {launchStore} from '../launch-store';
import {createServicesWithHistory} from '../seed-storage';
import {interceptStorage} from './intercept-storage';

/** Returns the storage operations of a launch, and of one step after it. */
const recordOperations = async recordCount => {
  const baseServices = await createServicesWithHistory(recordCount);
  const operations = [];
  const services = interceptStorage(baseServices, operation => {
    operations.push(operation);
    return operation.runOperation();
  });
  const app = await launchStore(services);
  const launch = operations.splice(0);

  services.analyzer.recognizeText.mockRejectedValueOnce(new Error('No model'));
  const id = await app.analyzePhoto();
  operations.length = 0;
  await app.dispatch(retryStep(id, 'text'));
  return {launch, step: operations};
};

const operationsByRecordCount = {};
beforeAll(async () => {
  operationsByRecordCount[100] = await recordOperations(100);
  operationsByRecordCount[1000] = await recordOperations(1000);
});

it.each([
  [100, 1],
  [1000, 5],
])(
  'launches with %i records in %i batches and opens no file',
  (recordCount, batchCount) => {
    expect(
      countBy(operationsByRecordCount[recordCount].launch, 'name'),
    ).toEqual({
      getAllKeys: 2,
      getItem: 1,
      getItems: batchCount,
      setItem: 1,
      listDirectory: 2,
      removePath: 1,
      removeTemporaryFiles: 1,
    });
  },
);

it.each([100, 1000])(
  'reads no report at a launch with %i records',
  recordCount => {
    const readKeys = operationsByRecordCount[recordCount].launch
      .filter(({name}) => name === 'getItem' || name === 'getItems')
      .flatMap(({args}) => args[0]);

    expect(countBy(readKeys, key => key.split(':')[0])).toEqual({
      persist: 1,
      summary: recordCount,
    });
  },
);

it.each([100, 1000])(
  'saves a step in three operations with %i records',
  recordCount => {
    const names = operationsByRecordCount[recordCount].step.map(
      ({name}) => name,
    );

    expect(names).toEqual(['getItem', 'setItem', 'setItem']);
  },
);

it('writes as many bytes for a step with 1,000 records as with 100', () => {
  const getByteCounts = recordCount =>
    operationsByRecordCount[recordCount].step
      .filter(({name}) => name === 'setItem')
      .map(({args: [, value]}) => Buffer.byteLength(value));

  expect(getByteCounts(1000)).toEqual(getByteCounts(100));
});
