import { activityApi } from '../services/api/activityApi';

/** Returns the query result for one activity. The cached board supplies the record until its own query has. */
export function useActivity(activityId) {
  const query = activityApi.useGetActivityQuery(activityId);
  const boardEntry = activityApi.endpoints.getActivities.useQueryState(undefined, {
    selectFromResult: ({ data, fulfilledTimeStamp }) => ({
      activity: data?.find(({ id }) => id === activityId),
      fulfilledTimeStamp,
    }),
  });

  const isOwnRecordStale = query.isError && query.fulfilledTimeStamp < boardEntry.fulfilledTimeStamp;
  const hasOwnRecord = query.currentData !== undefined && !isOwnRecordStale;
  if (hasOwnRecord || !boardEntry.activity) return query;

  const { activity, fulfilledTimeStamp } = boardEntry;
  return { ...query, data: activity, currentData: activity, fulfilledTimeStamp };
}
