import { baseApi } from './baseApi';

const messageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The two reads are mutations because chatSlice stores their results, and because a query would share
    // a request that began before the socket's replay position.
    fetchMessages: build.mutation({ query: (before) => ({ url: '/messages', params: { before } }) }),
    fetchPinnedMessages: build.mutation({ query: () => '/messages/pinned' }),
    deleteMessage: build.mutation({ query: (id) => ({ url: `/messages/${id}`, method: 'DELETE' }) }),
    setReaction: build.mutation({
      query: ({ id, emoji }) => ({ url: `/messages/${id}/reaction`, method: 'PUT', data: { emoji } }),
    }),
    broadcastMessage: build.mutation({
      query: (id) => ({ url: `/messages/${id}/broadcast`, method: 'POST' }),
    }),
    unpinMessage: build.mutation({ query: (id) => ({ url: `/messages/${id}/pin`, method: 'DELETE' }) }),
  }),
});

/** Thunk that resolves with the endpoint's response body, and leaves no result in the API cache. */
export function callChatEndpoint(endpointName, argument) {
  return (dispatch) =>
    dispatch(messageApi.endpoints[endpointName].initiate(argument, { track: false })).unwrap();
}
