import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';
import {useIsAppInForeground} from '../../helpers/useIsAppInForeground';
import type {PermissionStatus} from '../../services/Permissions';

/** Requests camera access once. Returns null until the user has answered. */
export const useCameraPermission = (): PermissionStatus | null => {
  const {permissions} = useServices();
  const isInForeground = useIsAppInForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isRefused = status === 'blocked' || status === 'requestable';

  useEffect(() => {
    permissions
      .requestAccess('camera')
      .then(setStatus, () => setStatus('blocked'));
  }, [permissions]);

  // Only reads the status. Android's prompt itself sends the app to the
  // background, so a request on each return would repeat without end.
  useEffect(() => {
    if (isRefused && isInForeground) {
      permissions
        .getStatus('camera')
        .then(setStatus, () => setStatus('blocked'));
    }
  }, [permissions, isRefused, isInForeground]);

  return status;
};
