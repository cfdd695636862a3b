import { baseApi } from './baseApi';

export const safetyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlockedGuests: build.query({ query: () => '/blocks', providesTags: ['guests'] }),
    blockGuest: build.mutation({
      query: (guestId) => ({ url: `/guests/${guestId}/block`, method: 'PUT' }),
      invalidatesTags: ['guests'],
    }),
    unblockGuest: build.mutation({
      query: (guestId) => ({ url: `/guests/${guestId}/block`, method: 'DELETE' }),
      invalidatesTags: ['guests'],
    }),
    muteGuest: build.mutation({
      query: ({ guestId, ...data }) => ({ url: `/guests/${guestId}/mute`, method: 'PUT', data }),
      invalidatesTags: ['guests'],
    }),
    unmuteGuest: build.mutation({
      query: (guestId) => ({ url: `/guests/${guestId}/mute`, method: 'DELETE' }),
      invalidatesTags: ['guests'],
    }),
    // A report embeds the reported guest's current profile.
    getReports: build.query({ query: () => '/reports', providesTags: ['reports', 'guests'] }),
    createReport: build.mutation({ query: (data) => ({ url: '/reports', method: 'POST', data }) }),
    resolveReport: build.mutation({
      query: ({ reportId, ...data }) => ({ url: `/reports/${reportId}/resolve`, method: 'POST', data }),
      invalidatesTags: ['reports'],
    }),
    getBlockedWords: build.query({ query: () => '/blocked-words', providesTags: ['reports'] }),
    addBlockedWord: build.mutation({
      query: (word) => ({ url: '/blocked-words', method: 'POST', data: { word } }),
      invalidatesTags: ['reports'],
    }),
    removeBlockedWord: build.mutation({
      query: (word) => ({ url: '/blocked-words', method: 'DELETE', data: { word } }),
      invalidatesTags: ['reports'],
    }),
  }),
});
