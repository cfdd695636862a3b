import { baseApi } from './baseApi';

export const deskApi = baseApi.injectEndpoints({
  endpoints(build) {
    const buildGuestAction = (action) =>
      build.mutation({
        query: (guestId) => ({ url: `/guests/${guestId}/${action}`, method: 'POST' }),
        invalidatesTags: ['guests', 'activities', 'signups'],
      });
    return {
      approveGuest: buildGuestAction('approve'),
      checkOutGuest: buildGuestAction('checkout'),
      removeGuest: buildGuestAction('remove'),
      // A mutation, so that an amount is never read from the cache.
      loadCheckoutPreview: build.mutation({ query: (guestId) => `/guests/${guestId}/checkout-preview` }),
      setGuestDeparture: build.mutation({
        query: ({ guestId, ...data }) => ({ url: `/guests/${guestId}`, method: 'PUT', data }),
        invalidatesTags: ['guests'],
      }),
      getBars: build.query({ query: () => '/bars', providesTags: ['guests'] }),
      liftBar: build.mutation({
        query: (barId) => ({ url: `/bars/${barId}`, method: 'DELETE' }),
        invalidatesTags: ['guests'],
      }),
    };
  },
});
