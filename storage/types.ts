import type {Services} from '../services/Services';

export type StorageServices = Pick<Services, 'fileStore' | 'keyValueStore'>;

export type UnreadableReason = 'damaged' | 'newerVersion';

export interface UnreadableRecord {
  id: string;
  reason: UnreadableReason;
}
