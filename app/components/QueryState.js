import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** Renders `children(data)` once `query` has data, even stale data, and otherwise its skeleton or error. */
export default function QueryState({ query, skeleton = <Skeleton />, children }) {
  const { currentData, error, isFetching, refetch } = query;
  if (error?.status === 404) {
    return <EmptyState icon="magnify-close" tone="muted" title="No longer here" message={error.message} />;
  }
  if (currentData !== undefined) return children(currentData);
  if (!error) return skeleton;

  const action = { label: 'Try again', busy: isFetching, onPress: refetch };
  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="No connection"
        message="This will load as soon as you’re back online."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="That didn’t load"
      message={error.message}
      action={action}
    />
  );
}
