import { baseApi } from './baseApi';

export const meApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({ query: () => '/me', providesTags: ['me'] }),
    updateMe: build.mutation({
      query: (data) => ({ url: '/me', method: 'PUT', data }),
      invalidatesTags: ['me', 'guests'],
    }),
    deleteMyData: build.mutation({ query: (data) => ({ url: '/me', method: 'DELETE', data }) }),
  }),
});
