import conformsTo from 'lodash/conformsTo';

// Records use predicates because yup is too slow for 1,000 summaries on Hermes.
type Validator = (value: unknown) => boolean;

export const isOneOf =
  <Value>(...values: Value[]): Validator =>
  value =>
    values.includes(value as Value);

export const isNullOr =
  (isValid: Validator): Validator =>
  value =>
    value === null || isValid(value);

export const isArrayOf =
  (isValid: Validator): Validator =>
  value =>
    Array.isArray(value) && value.every(isValid);

/** The compiler requires one validator for each field of Shape. */
export const hasShape =
  <Shape>(fields: Record<keyof Shape, Validator>) =>
  (value: unknown): value is Shape =>
    conformsTo<unknown>(value, fields);

export const isGrade = isOneOf('good', 'fair', 'poor');

export const isImageFormat = isOneOf('JPEG', 'HEIC', 'PNG');
