import { baseApi } from './baseApi';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    refreshToken: build.mutation({ query: () => ({ url: '/session/refresh', method: 'POST' }) }),
  }),
});
