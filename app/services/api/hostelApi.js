import { baseApi } from './baseApi';

export const hostelApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHostel: build.query({ query: (hostelId) => `/hostels/${hostelId}`, providesTags: ['hostel'] }),
    getSetupProgress: build.query({
      query: (hostelId) => `/hostels/${hostelId}/setup`,
      providesTags: ['activities', 'guests'],
    }),
    createHostel: build.mutation({ query: (data) => ({ url: '/hostels', method: 'POST', data }) }),
    updateHostel: build.mutation({
      query: ({ hostelId, changes }) => ({ url: `/hostels/${hostelId}`, method: 'PUT', data: changes }),
      invalidatesTags: ['hostel'],
    }),
    recordLinkOpen: build.mutation({
      query: (link) => ({ url: '/me/link-opens', method: 'POST', data: { link } }),
    }),
    extendStay: build.mutation({
      query: (data) => ({ url: '/me/extension', method: 'POST', data }),
      invalidatesTags: ['me'],
    }),
  }),
});
