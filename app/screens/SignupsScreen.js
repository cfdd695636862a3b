import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatStartAndTitle } from '../components/activities/activityLabels';
import AddSignupSheet from '../components/Modal/AddSignupSheet';
import EditSignupSheet from '../components/Modal/EditSignupSheet';
import SignupOptionsSheet from '../components/Modal/SignupOptionsSheet';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import DeskActions from '../components/signups/DeskActions';
import { getValuesFromSearch } from '../components/signups/listItems';
import SignupFigures from '../components/signups/SignupFigures';
import SignupList from '../components/signups/SignupList';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { useHostelNow } from '../hooks/useHostelNow';
import { signupApi } from '../services/api/signupApi';
import { useKeyboardState } from '../services/keyboard';
import { addRecentList } from '../store/recentSignupLists';

export default function SignupsScreen({ route }) {
  const { activityId } = route.params;
  const dispatch = useDispatch();
  const now = useHostelNow();
  const query = signupApi.useGetSignupsQuery(activityId);
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [editedSignup, setEditedSignup] = useState(null);
  // The sticky bar rises with the keyboard and would cover the search results.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const list = query.error?.status === 404 ? undefined : query.currentData;
  const hasActions = list !== undefined && list.activity.status !== 'cancelled' && !isKeyboardVisible;

  useEffect(() => {
    if (query.isSuccess) dispatch(addRecentList(activityId));
  }, [activityId, dispatch, query.isSuccess]);

  return (
    <Screen
      scrollable={false}
      title="Sign-ups"
      subtitle={list && formatStartAndTitle(list.activity, now)}
      actions={[
        list && { icon: 'dots-horizontal', label: 'More options', onPress: () => setAreOptionsOpen(true) },
      ]}
      updatedAt={query.fulfilledTimeStamp}
      headerCard={list && <SignupFigures list={list} />}
      footer={hasActions && <DeskActions list={list} now={now} onAdd={() => setIsAdding(true)} />}
    >
      <QueryState query={query} skeleton={<Skeleton style={styles.skeleton} />}>
        {({ activity, signups }) => (
          <>
            <SignupList
              list={list}
              now={now}
              query={searchText}
              onQueryChange={setSearchText}
              onEdit={setEditedSignup}
            />
            {isAdding && (
              <AddSignupSheet
                list={list}
                initialValues={getValuesFromSearch(list, searchText)}
                now={now}
                onEdit={setEditedSignup}
                onClose={() => setIsAdding(false)}
              />
            )}
            {areOptionsOpen && (
              <SignupOptionsSheet list={list} now={now} onClose={() => setAreOptionsOpen(false)} />
            )}
            {editedSignup && (
              <EditSignupSheet
                signup={signups.find(({ id }) => id === editedSignup.id) ?? editedSignup}
                activity={activity}
                now={now}
                onClose={() => setEditedSignup(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
