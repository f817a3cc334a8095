import mapValues from 'lodash/mapValues';
import {createServicesFake} from '../services-fake';

/**
 * Returns new services on the storage of baseServices. Every file and key-value
 * operation goes through interceptOperation({index, name, args, runOperation}).
 */
export const interceptStorage = (baseServices, interceptOperation) => {
  let operationCount = 0;
  const interceptMethods = service =>
    mapValues(service, (member, name) =>
      typeof member === 'function'
        ? async (...args) =>
            interceptOperation({
              index: operationCount++,
              name,
              args,
              runOperation: () => member(...args),
            })
        : member,
    );
  return createServicesFake({
    fileStore: interceptMethods(baseServices.fileStore),
    keyValueStore: interceptMethods(baseServices.keyValueStore),
  });
};
