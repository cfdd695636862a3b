import { baseApi } from './baseApi';

export const joinApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchHostels: build.query({
      query: (query) => ({ url: '/hostels', params: { query } }),
      keepUnusedDataFor: 60,
    }),
    getScannedHostel: build.query({
      query: (joinKey) => ({ url: '/guest/scan', method: 'POST', data: { joinKey } }),
      keepUnusedDataFor: 0,
    }),
    joinHostel: build.mutation({ query: (data) => ({ url: '/guest/join', method: 'POST', data }) }),
    leaveHostel: build.mutation({ query: () => ({ url: '/me/leave', method: 'POST' }) }),
    recordOwnScan: build.mutation({
      query: (joinKey) => ({ url: '/me/scan', method: 'POST', data: { joinKey } }),
      invalidatesTags: ['me'],
    }),
  }),
});
