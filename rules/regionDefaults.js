import { countries } from 'countries-list';
import { CURRENCY_CODES } from './money.js';
import { findTimezone } from './timezones.js';

/** Returns the `timezone` and `currency` to preselect on a device set to `deviceTimezone`. Either can be null. */
export function getRegionDefaults(deviceTimezone) {
  const zone = findTimezone(deviceTimezone);
  const countryCurrencies = countries[zone?.countryCode]?.currency ?? [];
  const currency = countryCurrencies.find((code) => CURRENCY_CODES.includes(code));
  return { timezone: zone?.name ?? null, currency: currency ?? null };
}
