import { applySignupChanges, sumPayments } from '@bunkside/rules/signups.js';
import { baseApi } from './baseApi';

// The server answers once the SMTP server has accepted or refused every message.
const CONFIRMATION_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

/** Applies `changes` to the cached list at once, and reverts them when the request fails. */
async function updateListOptimistically({ id, activityId, changes }, { dispatch, queryFulfilled }) {
  const patch = dispatch(
    signupApi.util.updateQueryData('getSignups', activityId, (list) => {
      const signup = list.signups.find((candidate) => candidate.id === id);
      if (!signup) return;
      Object.assign(signup, applySignupChanges(signup, changes, list.activity.price));
      list.paidTotal = sumPayments(list.signups, list.activity.currency);
    }),
  );
  await queryFulfilled.catch(patch.undo);
}

export const signupApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSignups: build.query({
      query: (activityId) => ({ url: '/signups', params: { activityId } }),
      providesTags: ['signups', 'activities'],
    }),
    addSignup: build.mutation({
      query: (data) => ({ url: '/signups', method: 'POST', data }),
      invalidatesTags: ['signups', 'activities'],
    }),
    updateSignup: build.mutation({
      query: ({ id, changes }) => ({ url: `/signups/${id}`, method: 'PUT', data: changes }),
      onQueryStarted: updateListOptimistically,
      invalidatesTags: ['signups'],
    }),
    removeSignup: build.mutation({
      query: ({ id, refundStatus }) => ({
        url: `/signups/${id}`,
        method: 'DELETE',
        params: { refundStatus },
      }),
      invalidatesTags: ['signups', 'activities'],
    }),
    promoteGuest: build.mutation({
      query: ({ activityId, membershipId }) => ({
        url: `/activities/${activityId}/waitlist/${membershipId}/promote`,
        method: 'POST',
      }),
      invalidatesTags: ['signups', 'activities'],
    }),
    sendConfirmations: build.mutation({
      query: ({ activityId, ...data }) => ({
        url: `/activities/${activityId}/confirmations`,
        method: 'POST',
        data,
        timeout: CONFIRMATION_TIMEOUT_MS,
      }),
      invalidatesTags: ['signups'],
    }),
    exportSignups: build.mutation({
      query: (activityId) => ({ url: '/signups/export', params: { activityId } }),
      // XMLHttpRequest strips the byte order mark while decoding, and Excel needs it to read UTF-8.
      transformResponse: (csv) => (csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv),
    }),
  }),
});
