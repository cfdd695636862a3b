import { baseApi } from './baseApi';

export const accessApi = baseApi.injectEndpoints({
  endpoints(build) {
    const buildChange = (method, path) =>
      build.mutation({
        query: ({ hostelId, ...data }) => ({ url: `/hostels/${hostelId}/${path}`, method, data }),
        invalidatesTags: ['hostel', 'guests'],
      });
    return {
      getAccessSettings: build.query({
        query: (hostelId) => `/hostels/${hostelId}/access`,
        providesTags: ['hostel'],
      }),
      updateAccessSettings: buildChange('PUT', 'access'),
      changeGuestPassword: buildChange('PUT', 'password'),
      replaceJoinKey: buildChange('POST', 'join-key'),
    };
  },
});
