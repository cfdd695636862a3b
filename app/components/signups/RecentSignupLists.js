import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { signupApi } from '../../services/api/signupApi';
import { removeRecentList, selectRecentListIds } from '../../store/recentSignupLists';

function ListSubscription({ activityId }) {
  const dispatch = useDispatch();
  const { error } = signupApi.useGetSignupsQuery(activityId);
  const isDeleted = error?.status === 404;
  useEffect(() => {
    if (isDeleted) dispatch(removeRecentList(activityId));
  }, [activityId, dispatch, isDeleted]);
  return null;
}

/** Keeps recently opened lists in the offline cache. RTK Query drops an invalidated result with no subscriber. */
export default function RecentSignupLists() {
  const activityIds = useSelector(selectRecentListIds);
  return activityIds.map((activityId) => <ListSubscription key={activityId} activityId={activityId} />);
}
