import { baseApi } from './baseApi';

export const guestApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGuests: build.query({ query: () => '/guests', providesTags: ['guests'] }),
    getGuest: build.query({ query: (guestId) => `/guests/${guestId}`, providesTags: ['guests'] }),
  }),
});
