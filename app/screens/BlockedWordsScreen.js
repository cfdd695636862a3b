import QueryState from '../components/QueryState';
import BlockedWordForm from '../components/safety/BlockedWordForm';
import BlockedWordList from '../components/safety/BlockedWordList';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { safetyApi } from '../services/api/safetyApi';

export default function BlockedWordsScreen() {
  const query = safetyApi.useGetBlockedWordsQuery();
  return (
    <Screen title="Blocked words" updatedAt={query.fulfilledTimeStamp}>
      <BlockedWordForm />
      <QueryState query={query} skeleton={<Skeleton count={1} />}>
        {(words) => <BlockedWordList words={words} />}
      </QueryState>
    </Screen>
  );
}
