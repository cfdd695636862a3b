import { baseApi } from './baseApi';

export const activityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getActivities: build.query({ query: () => '/activities', providesTags: ['activities'] }),
  }),
});
