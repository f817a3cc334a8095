import type {Ref} from 'react';

export type CameraPosition = 'back' | 'front';

export type CameraStatus =
  | {state: 'starting'}
  | {state: 'ready'; hasFlash: boolean; canSwitchPosition: boolean}
  /** The device has no camera. */
  | {state: 'unavailable'}
  /** A camera exists, and its session did not start. */
  | {state: 'failed'};

export interface CameraHandle {
  /** Resolves to the URI of a temporary, unmirrored JPEG. The receiver removes it. */
  capturePhoto(options: {isFlashOn: boolean}): Promise<string>;
}

/** The viewfinder fills its parent. Mount it only with camera permission. */
export interface CameraViewfinderProps {
  ref: Ref<CameraHandle>;
  /** A device with one camera uses that camera for either position. */
  position: CameraPosition;
  isActive: boolean;
  /** Must keep its identity between renders. */
  onStatusChange(status: CameraStatus): void;
}
