import { baseApi } from './baseApi';

export const placeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlaces: build.query({ query: () => '/places', providesTags: ['places'] }),
  }),
});
