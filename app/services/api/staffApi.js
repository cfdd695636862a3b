import { baseApi } from './baseApi';

export const staffApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStaff: build.query({ query: () => '/staff', providesTags: ['staff'] }),
    removeStaff: build.mutation({
      query: (userId) => ({ url: `/staff/${userId}`, method: 'DELETE' }),
      invalidatesTags: ['staff'],
    }),
    transferOwnership: build.mutation({
      query: (userId) => ({ url: `/staff/${userId}/ownership`, method: 'POST' }),
      invalidatesTags: ['me', 'hostel'],
    }),
    closeHostel: build.mutation({
      query: ({ hostelId, ...data }) => ({ url: `/hostels/${hostelId}`, method: 'DELETE', data }),
    }),
    getInvites: build.query({ query: () => '/invites', providesTags: ['staff'] }),
    createInvite: build.mutation({
      query: () => ({ url: '/invites', method: 'POST' }),
      invalidatesTags: ['staff'],
    }),
    revokeInvite: build.mutation({
      query: (inviteId) => ({ url: `/invites/${inviteId}`, method: 'DELETE' }),
      invalidatesTags: ['staff'],
    }),
  }),
});
