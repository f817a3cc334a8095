import type {RawDetections} from '../../analysis/objects/types';
import type {TextLine} from '../../analysis/text/types';
import type {ErrorCode} from '../../services/AppError';
import type {CameraStatus} from '../../services/CameraViewfinder';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import {createEmitter} from '../createEmitter';

export interface Fault {
  /** Limits the fault to calls whose first argument contains this text. */
  argumentIncludes?: string;
  /** The call stays pending until this fault is removed. */
  hangs?: boolean;
  delayMs?: number;
  /** The call rejects with an AppError that has this code. */
  errorCode?: ErrorCode;
}

interface StandInConfig {
  /** Keyed by `<service>.<method>`, such as `analyzer.detectObjects`. */
  faults?: Partial<Record<string, Fault>>;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** The status that a `requestable` permission gets when it is requested. */
  promptAnswer?: PermissionStatus;
  detections?: RawDetections;
  textLines?: TextLine[];
  freeByteCount?: number;
  mayHideLocation?: boolean;
  /** Reported in place of the feed's own status. */
  cameraStatus?: CameraStatus;
  /** A picture that replaces the webcam. */
  cameraImageUrl?: string;
  /** The system's text size. It applies after a reload. */
  fontScale?: number;
}

const STORAGE_KEY = 'standInConfig';

const configChanges = createEmitter();
let config: StandInConfig = JSON.parse(
  sessionStorage.getItem(STORAGE_KEY) ?? '{}',
);

export const getConfig = () => config;

/** Replaces the given top-level keys. The result survives a reload of the tab. */
export const configureStandIns = (changes: StandInConfig) => {
  config = {...config, ...changes};
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(config));
  configChanges.emit();
};

export const addConfigListener = configChanges.addListener;
