import { baseApi } from './baseApi';

export const insightApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query({
      query: (days) => ({ url: '/insights', params: { days } }),
      providesTags: ['guests', 'signups'],
    }),
  }),
});
