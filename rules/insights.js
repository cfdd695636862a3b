import { createField, createSchema } from './fields.js';

export const INSIGHT_PERIOD_DAYS = [7, 30];

export const insightsQuerySchema = createSchema({
  days: createField({
    isValid: (value) => INSIGHT_PERIOD_DAYS.includes(value),
    invalidMessage: `Days must be ${INSIGHT_PERIOD_DAYS.join(' or ')}`,
    requiredMessage: 'Days is required',
    parseText: Number,
  }).default(INSIGHT_PERIOD_DAYS[0]),
});
