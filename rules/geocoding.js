import { createSchema, createTextField } from './fields.js';

export const geocodeQuerySchema = createSchema({
  q: createTextField({ label: 'Search', min: 2, max: 200, required: true }),
});
