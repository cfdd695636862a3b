import { selectPreferences, setPreferences } from './preferencesSlice';

const MAX_RECENT_LIST_COUNT = 5;
const NO_ACTIVITY_IDS = [];

/** Returns the ids of the activities whose sign-up lists were opened, most recent first. */
export function selectRecentListIds(state) {
  return selectPreferences(state).recentSignupListIds ?? NO_ACTIVITY_IDS;
}

function selectOtherListIds(state, activityId) {
  return selectRecentListIds(state).filter((id) => id !== activityId);
}

export function addRecentList(activityId) {
  return (dispatch, getState) => {
    const activityIds = [activityId, ...selectOtherListIds(getState(), activityId)];
    dispatch(setPreferences({ recentSignupListIds: activityIds.slice(0, MAX_RECENT_LIST_COUNT) }));
  };
}

export function removeRecentList(activityId) {
  return (dispatch, getState) => {
    dispatch(setPreferences({ recentSignupListIds: selectOtherListIds(getState(), activityId) }));
  };
}
