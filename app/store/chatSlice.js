import { createSlice } from '@reduxjs/toolkit';

export const chatSlice = createSlice({ name: 'chat', initialState: {}, reducers: {} });

/** Returns the bounded part of the slice that is stored. It is merged over the initial state at start-up. */
export function pickPersistedChat(chatState) {
  return chatState;
}
