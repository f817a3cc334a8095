import mapValues from 'lodash/mapValues';
import {AppError} from '../../services/AppError';
import {addConfigListener, getConfig, type Fault} from './config';

const waitForConfigChange = () =>
  new Promise<void>(resolve => {
    const removeListener = addConfigListener(() => {
      removeListener();
      resolve();
    });
  });

const findFault = (callName: string, firstArgument: unknown): Fault => {
  const fault = getConfig().faults?.[callName] ?? {};
  const isMatch = String(firstArgument).includes(fault.argumentIncludes ?? '');
  return isMatch ? fault : {};
};

export const applyFault = async (callName: string, firstArgument?: unknown) => {
  while (findFault(callName, firstArgument).hangs) {
    await waitForConfigChange();
  }
  const {delayMs, errorCode} = findFault(callName, firstArgument);
  if (delayMs) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
  if (errorCode) {
    throw new AppError(errorCode, `${callName} is configured to reject`);
  }
};

const wrapMethod =
  (callName: string, method: Function) =>
  async (...parameters: unknown[]) => {
    await applyFault(callName, parameters[0]);
    return method(...parameters);
  };

/** Returns a copy of service whose methods, all async, apply their faults first. */
export const injectFaults = <Service extends object>(
  serviceName: string,
  service: Service,
) =>
  mapValues(service, (member, memberName) =>
    typeof member === 'function'
      ? wrapMethod(`${serviceName}.${memberName}`, member)
      : member,
  ) as Service;
