import { baseApi } from './baseApi';

export const refundApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRefunds: build.query({ query: () => '/refunds', providesTags: ['signups'] }),
    updateRefund: build.mutation({
      query: ({ id, status }) => ({ url: `/refunds/${id}`, method: 'PUT', data: { status } }),
      invalidatesTags: ['signups'],
    }),
  }),
});
