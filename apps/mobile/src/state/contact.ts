import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { cameToForeground } from './clock';
import { signedIn } from './session';

/** Whether Jira has answered since the last failure, and since the app came to the foreground. */
export const contact = createSlice({
  name: 'contact',
  initialState: { isAnswering: false, recoveries: 0 },
  reducers: {
    jiraAnswered: (state) => ({ isAnswering: true, recoveries: state.recoveries + 1 }),
    jiraFailed: (state) => ({ ...state, isAnswering: false }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(cameToForeground, signedIn), (state) => {
      state.isAnswering = false;
    }),
});

export const { jiraAnswered, jiraFailed } = contact.actions;
