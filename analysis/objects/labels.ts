import upperFirst from 'lodash/upperFirst';

const ACRONYM_PATTERN = /\b(atm|atv|cd|dvd|suv|tv)\b/g;

// Vision repeats a label's confidence for each of its ancestors, and does not expose the hierarchy.
const CATEGORY_LABELS = new Set([
  'Animal',
  'Arthropod',
  'Canine',
  'Clothing',
  'Consumer electronics',
  'Container',
  'Conveyance',
  'Feline',
  'Food',
  'Fruit',
  'Furniture',
  'Insect',
  'Machine',
  'Mammal',
  'Material',
  'Plant',
  'Structure',
  'Tableware',
  'Ungulates',
  'Utensil',
  'Vegetable',
  'Vehicle',
  'Watercraft',
]);

/** Converts a model's identifier, such as `water_body`, to "Water body". */
export const formatLabel = (identifier: string): string =>
  upperFirst(
    identifier
      .toLowerCase()
      .replace(/[_\s]+/g, ' ')
      .trim()
      .replace(ACRONYM_PATTERN, acronym => acronym.toUpperCase()),
  );

/** True for a broad label, such as "Mammal", that has more specific ones below it. */
export const isCategoryLabel = (label: string): boolean =>
  CATEGORY_LABELS.has(label);
