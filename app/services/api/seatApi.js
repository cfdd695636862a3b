import { baseApi } from './baseApi';

function createSeatMutation(build, method, resource) {
  return build.mutation({
    query: (activityId) => ({ url: `/activities/${activityId}/${resource}`, method }),
    invalidatesTags: ['activities'],
  });
}

/** What a guest does about their own seat. Every endpoint takes the activity id. */
export const seatApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    takeSeat: createSeatMutation(build, 'POST', 'signup'),
    cancelSeat: createSeatMutation(build, 'DELETE', 'signup'),
    joinWaitlist: createSeatMutation(build, 'POST', 'waitlist'),
    leaveWaitlist: createSeatMutation(build, 'DELETE', 'waitlist'),
    exportCalendar: build.mutation({ query: (activityId) => `/activities/${activityId}/calendar` }),
  }),
});
