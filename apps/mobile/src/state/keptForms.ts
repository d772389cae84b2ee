import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Text that was never submitted, in forms that a rejected token closed, by the form's name. */
export const keptForms = createSlice({
  name: 'keptForms',
  initialState: {} as Record<string, object>,
  reducers: {
    formKept(state, { payload }: PayloadAction<{ name: string; values: object }>): void {
      state[payload.name] = payload.values;
    },
    formRestored(state, { payload: name }: PayloadAction<string>): void {
      delete state[name];
    },
  },
});

export const { formKept, formRestored } = keptForms.actions;
