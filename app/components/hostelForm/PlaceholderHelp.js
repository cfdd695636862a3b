import AppText from '../AppText';
import Notice from '../Notice';

const PLACEHOLDERS = [
  { name: '{checkin}', meaning: 'the day they were due to leave' },
  { name: '{checkout}', meaning: 'their new departure date' },
  { name: '{nights}', meaning: 'the number of extra nights' },
];

export default function PlaceholderHelp() {
  return (
    <Notice
      icon="calendar-check-outline"
      title="Open on the right dates"
      message="Search for any dates on your booking page and paste its link here. Then swap the dates for these words. We fill them in for each guest, as year-month-day."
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
