// The editor has separate date and time fields. This module converts between them and the API's shape.
import { mixed } from 'yup';
import { activitySchema, getActivityDefaults } from './activities.js';
import { getWallDurationMs, isMultiDay, shiftWallTime } from './activitySchedule.js';
import { pickChangedValues } from './changedValues.js';
import { createBooleanField, createDateField, createField } from './fields.js';
import { isZeroAmount } from './money.js';
import { addDays, countDaysBetween, DAY_MS, getDatePart, getTimePart } from './time.js';

function createTimeField({ label, required = false }) {
  return createField({
    isValid: (value) => /^\d\d:\d\d$/.test(value),
    invalidMessage: `${label} must be a time like 22:00`,
    requiredMessage: required && `${label} is required`,
  });
}

export const activityFormSchema = activitySchema.omit(['startAt', 'endAt']).shape({
  startDate: createDateField({ label: 'Date', required: true }),
  startTime: createTimeField({ label: 'Start time', required: true }),
  endDate: createDateField({ label: 'End date' }),
  endTime: createTimeField({ label: 'End time' }).when('endDate', ([endDate], field) =>
    endDate ? field.required('End time is required') : field,
  ),
  isRepeated: createBooleanField({ label: 'Repeat' }),
  repeat: activitySchema.fields.repeat.when('isRepeated', ([isRepeated], field) =>
    isRepeated ? field : mixed().strip(),
  ),
});

/** Returns the schedule of the form as wall times. Without an end date, an earlier end time means the next day. */
export function joinSchedule({ startDate, startTime, endDate, endTime }) {
  if (!startDate || !startTime) return { startAt: null, endAt: null };
  const startAt = `${startDate}T${startTime}`;
  if (!endTime) return { startAt, endAt: null };
  const impliedEndDate = endTime < startTime ? addDays(startDate, 1) : startDate;
  return { startAt, endAt: `${endDate ?? impliedEndDate}T${endTime}` };
}

function splitSchedule({ startAt, endAt }) {
  return {
    startDate: getDatePart(startAt),
    startTime: getTimePart(startAt),
    endDate: isMultiDay({ startAt, endAt }) ? getDatePart(endAt) : null,
    endTime: getTimePart(endAt),
  };
}

function shiftSchedule({ startAt, endAt }, shiftMs) {
  return { startAt: shiftWallTime(startAt, shiftMs), endAt: shiftWallTime(endAt, shiftMs) };
}

/**
 * Returns the `{ endDate, endTime }` that keep the duration after the start of `values` has changed from
 * `previousStart`, which is `{ startDate, startTime }`. Returns null when there was no duration.
 */
export function getShiftedEnd(previousStart, values) {
  const previousSchedule = joinSchedule({ ...values, ...previousStart });
  if (!previousSchedule.endAt || previousSchedule.endAt <= previousSchedule.startAt) return null;
  const { startAt } = joinSchedule(values);
  const endAt = shiftWallTime(startAt, getWallDurationMs(previousSchedule));
  const { endDate, endTime } = splitSchedule({ startAt, endAt });
  return { endDate, endTime };
}

function buildFormValues(activity, scheduleValues) {
  return {
    title: activity.title ?? '',
    description: activity.description,
    photos: activity.photos,
    ...scheduleValues,
    meetingPoint: activity.meetingPoint,
    price: isZeroAmount(activity.price) ? '' : activity.price,
    currency: activity.currency,
    capacity: String(activity.capacity ?? ''),
    signupOpen: activity.signupOpen,
    status: activity.status,
    isRepeated: false,
    repeat: { weekdays: [], until: null },
  };
}

export function getNewFormValues(hostel, today) {
  const scheduleValues = { startDate: today, startTime: null, endDate: null, endTime: null };
  return buildFormValues(getActivityDefaults(hostel), scheduleValues);
}

export function getEditFormValues(activity) {
  return buildFormValues(activity, splitSchedule(activity));
}

/** The copy is dated the day after `activity`, or `today` when that is later. */
export function getDuplicateFormValues(activity, today) {
  const dayShift = Math.max(1, countDaysBetween(getDatePart(activity.startAt), today));
  const scheduleValues = splitSchedule(shiftSchedule(activity, dayShift * DAY_MS));
  return buildFormValues({ ...activity, status: 'published', signupOpen: true }, scheduleValues);
}

/** Converts `values`, as cast by activityFormSchema, to a request body. */
export function buildActivityBody({ startDate, startTime, endDate, endTime, isRepeated, ...fields }) {
  return { ...fields, ...joinSchedule({ startDate, startTime, endDate, endTime }) };
}

/** Returns the request fields in which the cast `values` differ from the form's `initialValues`. */
export function buildActivityChanges(initialValues, values) {
  const initialBody = buildActivityBody(activityFormSchema.cast(initialValues));
  const body = buildActivityBody(values);
  const changes = pickChangedValues(body, initialBody);
  // The server would move an omitted endAt together with startAt.
  return changes.startAt ? { ...changes, endAt: body.endAt } : changes;
}
