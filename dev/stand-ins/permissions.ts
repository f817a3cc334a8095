import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import {configureStandIns, getConfig} from './config';

const getStatus = async (name: PermissionName): Promise<PermissionStatus> =>
  getConfig().permissions?.[name] ?? 'requestable';

export const permissions: Permissions = {
  getStatus,
  requestAccess: async name => {
    if ((await getStatus(name)) === 'requestable') {
      const {permissions: statuses, promptAnswer = 'granted'} = getConfig();
      configureStandIns({permissions: {...statuses, [name]: promptAnswer}});
    }
    return getStatus(name);
  },
  openSettings: async () => console.info('A phone opens its Settings app.'),
};
