import { activityApi } from './activityApi';
import { baseApi } from './baseApi';

/** `getChanges(response)` is merged into the cached activity, so the button does not wait for the refetch. */
function defineSeatMutation(method, resource, getChanges) {
  return {
    query: (activityId) => ({ url: `/activities/${activityId}/${resource}`, method }),
    async onQueryStarted(activityId, { dispatch, queryFulfilled }) {
      const result = await queryFulfilled.catch(() => null);
      if (!result) return;
      dispatch(
        activityApi.util.updateQueryData('getActivity', activityId, (activity) => {
          Object.assign(activity, getChanges(result.data));
        }),
      );
    },
    invalidatesTags: ['activities'],
  };
}

/** The endpoints for a guest's own seat. Each takes the activity id. */
export const seatApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    takeSeat: build.mutation(
      defineSeatMutation('POST', 'signup', ({ signupCount }) => ({ signedUp: true, signupCount })),
    ),
    cancelSeat: build.mutation(
      defineSeatMutation('DELETE', 'signup', () => ({
        signedUp: false,
        amountPaid: null,
        othersWaiting: false,
      })),
    ),
    joinWaitlist: build.mutation(
      defineSeatMutation('POST', 'waitlist', ({ waitlistPosition }) => ({ waitlistPosition })),
    ),
    leaveWaitlist: build.mutation(
      defineSeatMutation('DELETE', 'waitlist', () => ({ waitlistPosition: null })),
    ),
    exportCalendar: build.mutation({ query: (activityId) => `/activities/${activityId}/calendar` }),
  }),
});
