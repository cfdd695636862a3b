import { formatElapsedTime } from '@bunkside/rules/time.js';
import { useAction } from '../../hooks/useAction';
import { deskApi } from '../../services/api/deskApi';
import { confirmAction } from '../../services/confirm';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

export default function BarCard({ bar, now }) {
  const [liftBar] = deskApi.useLiftBarMutation();
  const [undoBar] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Allow ${bar.displayName} back?`,
      message: 'They can join again with the password or the QR code, as a new guest.',
      confirmLabel: 'Allow back',
    });
    if (isConfirmed) await liftBar(bar.id).unwrap();
  });

  return (
    <Card padded={false}>
      <ListRow
        icon="account-cancel-outline"
        tone="muted"
        title={bar.displayName}
        subtitle={`Barred ${formatElapsedTime(Date.parse(now) - Date.parse(bar.barredAt))}`}
        trailing={
          <Button
            label="Undo"
            aria-label={`Undo the bar on ${bar.displayName}`}
            variant="secondary"
            compact
            onPress={undoBar}
          />
        }
      />
    </Card>
  );
}
