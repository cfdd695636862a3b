import { isSameAmount, normalizeAmount } from '@bunkside/rules/money.js';
import { createValidationError } from '../http/errors.js';

/** Returns `price` with the decimals of `currency`, or throws 400 when that would round it. */
function normalizePrice(price, currency) {
  const amount = normalizeAmount(price, currency);
  if (!isSameAmount(amount, price)) {
    throw createValidationError({ price: `${price} has too many decimals for ${currency}` });
  }
  return amount;
}

/** Returns `activity` with the validated `changes` applied, except for its schedule and status. */
export function mergeDetails(activity, changes) {
  const { title, description, photos, meetingPoint, price, capacity, signupOpen } = {
    ...activity,
    ...changes,
  };
  const currency = changes.currency ?? activity.currency;
  return {
    ...activity,
    title,
    description: description ?? '',
    photos: [...new Set(photos)],
    meetingPoint,
    price: normalizePrice(price ?? '0', currency),
    currency,
    capacity,
    signupOpen,
  };
}
