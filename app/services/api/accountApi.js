import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signInStaff: build.mutation({ query: (data) => ({ url: '/staff/signin', method: 'POST', data }) }),
    signUpStaff: build.mutation({ query: (data) => ({ url: '/staff/signup', method: 'POST', data }) }),
    requestPasswordReset: build.mutation({
      query: (data) => ({ url: '/staff/forgot-password', method: 'POST', data }),
    }),
    checkResetLink: build.query({
      query: (token) => ({ url: '/staff/check-reset-link', method: 'POST', data: { token } }),
      keepUnusedDataFor: 0,
    }),
    resetStaffPassword: build.mutation({
      query: (data) => ({ url: '/staff/reset-password', method: 'POST', data }),
    }),
    changeStaffPassword: build.mutation({ query: (data) => ({ url: '/me/password', method: 'PUT', data }) }),
    redeemInvite: build.mutation({ query: (data) => ({ url: '/invites/redeem', method: 'POST', data }) }),
  }),
});
