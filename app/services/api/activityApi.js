import { ACTIVITY_PAGE_SIZE } from '@bunkside/rules/activityLimits.js';
import { baseApi } from './baseApi';

export const activityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getActivities: build.query({ query: () => '/activities', providesTags: ['activities'] }),
    getActivitiesByStatus: build.infiniteQuery({
      query: ({ queryArg: status, pageParam: page }) => ({ url: '/activities', params: { status, page } }),
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: (lastPage, pages, lastPageNumber) =>
          lastPage.length === ACTIVITY_PAGE_SIZE ? lastPageNumber + 1 : undefined,
      },
      providesTags: ['activities'],
    }),
    getActivity: build.query({ query: (id) => `/activities/${id}`, providesTags: ['activities'] }),
    createActivity: build.mutation({
      query: (data) => ({ url: '/activities', method: 'POST', data }),
      invalidatesTags: ['activities'],
    }),
    updateActivity: build.mutation({
      query: ({ id, ...data }) => ({ url: `/activities/${id}`, method: 'PUT', data }),
      invalidatesTags: ['activities', 'signups'],
    }),
    deleteActivity: build.mutation({
      query: ({ id, scope }) => ({ url: `/activities/${id}`, method: 'DELETE', params: { scope } }),
      invalidatesTags: ['activities'],
    }),
  }),
});
