import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PendingMessage } from '../../domain/messages';
import { endSession } from './sessionSlice';

/** Text that the server does not have yet. It stays in memory until a restart or a sign-out. */
interface UnsentMessagesState {
  draftByThreadId: Record<string, string>;
  /** Each list is ordered newest first. */
  pendingByThreadId: Record<string, PendingMessage[]>;
}

type ThreadAction<Payload> = PayloadAction<{ threadId: string } & Payload>;

const initialState: UnsentMessagesState = {
  draftByThreadId: {},
  pendingByThreadId: {},
};
const NO_MESSAGES: PendingMessage[] = [];

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    setDraft(state, { payload }: ThreadAction<{ text: string }>) {
      state.draftByThreadId[payload.threadId] = payload.text;
    },
    submitDraft(state, { payload }: ThreadAction<{ message: PendingMessage }>) {
      const { threadId, message } = payload;
      const olderMessages = state.pendingByThreadId[threadId] ?? [];
      state.pendingByThreadId[threadId] = [message, ...olderMessages];
      delete state.draftByThreadId[threadId];
    },
    removePendingMessage(
      state,
      { payload }: ThreadAction<{ clientMessageId: string }>,
    ) {
      const messages = state.pendingByThreadId[payload.threadId] ?? [];
      state.pendingByThreadId[payload.threadId] = messages.filter(
        message => message.clientMessageId !== payload.clientMessageId,
      );
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectDraft: (state, threadId: string) =>
      state.draftByThreadId[threadId] ?? '',
    selectPendingMessages: (state, threadId: string) =>
      state.pendingByThreadId[threadId] ?? NO_MESSAGES,
  },
});

export const { setDraft, submitDraft, removePendingMessage } =
  unsentMessagesSlice.actions;
export const { selectDraft, selectPendingMessages } =
  unsentMessagesSlice.selectors;
