// Reads only the static list of @vvo/tzdb. Its getTimeZones needs Intl features that Hermes lacks.
import { rawTimeZones } from '@vvo/tzdb';

/** Returns the tzdb entry that lists the IANA name `timezone` or has it as an alias. */
export function findTimezone(timezone) {
  return (
    rawTimeZones.find((zone) => zone.name === timezone) ??
    rawTimeZones.find((zone) => zone.group.includes(timezone))
  );
}

function getCityName(timezone) {
  return timezone.split('/').at(-1).replace(/_/g, ' ');
}

/** Returns the picker's options by label. `currentTimezone` is added when it is an alias or UTC. */
export function listTimezoneOptions(currentTimezone) {
  const options = rawTimeZones.map((zone) => ({
    value: zone.name,
    label: `${getCityName(zone.name)}, ${zone.countryName}`,
    description: zone.alternativeName,
    keywords: [...zone.mainCities, ...zone.group, zone.abbreviation].join(' '),
  }));
  if (currentTimezone && !options.some((option) => option.value === currentTimezone)) {
    options.push({ value: currentTimezone, label: getCityName(currentTimezone) });
  }
  return options.sort((first, second) => (first.label < second.label ? -1 : 1));
}
