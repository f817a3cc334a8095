import type {FilterSelection} from '../filters/types';
import type {Analysis} from './types';

export const getFilterSelection = ({
  filterId,
  filterIntensity,
}: Analysis): FilterSelection | null =>
  filterId === null ? null : {filterId, intensity: filterIntensity};
