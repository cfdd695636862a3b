import { baseApi } from './baseApi';

export const placeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMapConfig: build.query({ query: () => '/map/config' }),
    getPlaces: build.query({ query: () => '/places', providesTags: ['places'] }),
    createPlace: build.mutation({
      query: (data) => ({ url: '/places', method: 'POST', data }),
      invalidatesTags: ['places'],
    }),
    updatePlace: build.mutation({
      query: ({ id, ...data }) => ({ url: `/places/${id}`, method: 'PUT', data }),
      invalidatesTags: ['places'],
    }),
    deletePlace: build.mutation({
      query: (id) => ({ url: `/places/${id}`, method: 'DELETE' }),
      invalidatesTags: ['places'],
    }),
  }),
});
