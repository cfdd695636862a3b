import { baseApi } from './baseApi';

export const hostelApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHostel: build.query({ query: (hostelId) => `/hostels/${hostelId}`, providesTags: ['hostel'] }),
  }),
});
