import AppText from '../AppText';
import Notice from '../Notice';

const PLACEHOLDERS = [
  { name: '{checkin}', meaning: 'their first extra night' },
  { name: '{checkout}', meaning: 'their new departure date' },
  { name: '{nights}', meaning: 'the number of extra nights' },
];

export default function PlaceholderHelp() {
  return (
    <Notice
      icon="calendar-check-outline"
      title="Open on the right dates"
      message="Put these in the link and we fill them in for each guest. Dates are written year-month-day."
    >
      {PLACEHOLDERS.map(({ name, meaning }) => (
        <AppText key={name} variant="small">
          <AppText variant="small" weight="bold" color="info">
            {name}
          </AppText>
          {` is ${meaning}`}
        </AppText>
      ))}
    </Notice>
  );
}
