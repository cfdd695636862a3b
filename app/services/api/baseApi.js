import { ALL_TOPICS } from '@bunkside/rules/topics.js';
import { createApi } from '@reduxjs/toolkit/query/react';
import { trackRequest } from '../../store/checkConnection';
import { applyAccessError } from '../../store/sessionSlice';
import { sendRequest } from '../httpClient';

/** `request` is a URL, or an axios config such as `{ url, method, data, params }`. */
async function runQuery(request, { dispatch, getState }) {
  const config = typeof request === 'string' ? { url: request } : request;
  const { token } = getState().session;
  try {
    return { data: await dispatch(trackRequest(() => sendRequest({ ...config, token }))) };
  } catch (error) {
    dispatch(applyAccessError({ code: error.code, token }));
    return { error };
  }
}

export const baseApi = createApi({
  baseQuery: runQuery,
  tagTypes: ALL_TOPICS,
  keepUnusedDataFor: 24 * 60 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
