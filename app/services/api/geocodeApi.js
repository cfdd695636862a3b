import { baseApi } from './baseApi';

const CACHE_SECONDS = 60;

export const geocodeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchAddresses: build.query({
      query: (text) => ({ url: '/geocode', params: { q: text } }),
      keepUnusedDataFor: CACHE_SECONDS,
    }),
    getNearestAddresses: build.query({
      query: ({ lat, lng }) => ({ url: '/geocode/reverse', params: { lat, lng } }),
      keepUnusedDataFor: CACHE_SECONDS,
    }),
  }),
});
