import {boolean, type InferType, number, object, string} from 'yup';

export const MIN_HISTORY_LIMIT = 10;
export const MAX_HISTORY_LIMIT = 1000;

export const historyLimitSchema = number()
  .required()
  .integer()
  .min(MIN_HISTORY_LIMIT)
  .max(MAX_HISTORY_LIMIT);

export const settingsSchema = object({
  analyticsEnabled: boolean().required(),
  trackingStatus: string()
    .required()
    .oneOf(['unknown', 'granted', 'denied'] as const),
  historyLimit: historyLimitSchema,
  anonymousId: string().required(),
  appearance: string()
    .required()
    .oneOf(['auto', 'light', 'dark'] as const),
  /** True once the user has accepted the warning about the history limit. */
  hasAcceptedEviction: boolean().required(),
});

export type Settings = InferType<typeof settingsSchema>;
