import { reloadAppAsync } from 'expo';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { deleteStoredCache } from '../store/cachePersistence';

async function restartWithoutCache() {
  await deleteStoredCache();
  await reloadAppAsync();
}

export default function CrashScreen() {
  return (
    <Screen title="Bunkside" hideBack>
      <EmptyState
        icon="emoticon-confused-outline"
        tone="warning"
        title="Something went wrong"
        message="Sorry about that. A restart usually fixes it, and you’ll stay signed in."
        action={{ label: 'Restart', icon: 'refresh', onPress: reloadAppAsync }}
      />
      <Button label="Still stuck? Clear offline data" variant="text" onPress={restartWithoutCache} />
    </Screen>
  );
}
