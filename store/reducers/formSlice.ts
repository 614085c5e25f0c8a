import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CodeDraft } from '@/types/CodeDraft';

type FormState = {
  /** The fields that the host has set. `selectDraft` adds the defaults. */
  changedFields: Partial<CodeDraft>;
  /** The saved network that filled the credentials, until the host edits them. */
  networkId: string | null;
  guestListText: string;
  resetCount: number;
};

const initialState: FormState = {
  changedFields: {},
  networkId: null,
  guestListText: '',
  resetCount: 0,
};

/** The draft on the Create tab. */
export const formSlice = createSlice({
  name: 'form',
  initialState,
  reducers: {
    updateDraft(state, { payload }: PayloadAction<Partial<CodeDraft>>) {
      Object.assign(state.changedFields, payload);
      if ('ssid' in payload || 'security' in payload || 'password' in payload)
        state.networkId = null;
    },
    fillDraft(
      state,
      { payload }: PayloadAction<{ networkId: string; fields: Partial<CodeDraft> }>,
    ) {
      Object.assign(state.changedFields, payload.fields);
      state.networkId = payload.networkId;
    },
    setGuestListText(state, { payload }: PayloadAction<string>) {
      state.guestListText = payload;
    },
    /** Clears everything but the guest list, which saving a single code does not use. */
    resetDraft: ({ guestListText, resetCount }) => ({
      ...initialState,
      guestListText,
      resetCount: resetCount + 1,
    }),
  },
});

export const { updateDraft, fillDraft, setGuestListText, resetDraft } = formSlice.actions;
