import { formatMoney } from '@bunkside/rules/money.js';
import Card from '../Card';
import ListRow from '../ListRow';

export default function TakingsCard({ takings }) {
  return (
    <Card padded={false}>
      {takings.length === 0 && (
        <ListRow
          icon="cash-multiple"
          tone="muted"
          title="Nothing taken yet"
          subtitle="Mark sign-ups as paid and they add up here."
        />
      )}
      {takings.map(({ currency, amount }) => (
        <ListRow
          key={currency}
          icon="cash-multiple"
          label={`Paid in ${currency}`}
          title={formatMoney(amount, currency)}
        />
      ))}
    </Card>
  );
}
