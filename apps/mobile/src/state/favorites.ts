import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import type { Favorite } from '../domain/records';
import { issuesSynced } from './issues';

const initialState: readonly Favorite[] = [];

function numbered(list: readonly Favorite[]): Favorite[] {
  return list.map((favorite, position) =>
    favorite.position === position ? favorite : { ...favorite, position }
  );
}

export const favorites = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteAdded(state, { payload }: PayloadAction<Omit<Favorite, 'position'>>): void {
      state.push({ ...payload, position: state.length });
    },
    favoriteRemoved: (state, { payload: id }: PayloadAction<string>): Favorite[] =>
      numbered(state.filter((favorite) => favorite.id !== id)),
    favoriteMoved(state, { payload }: PayloadAction<{ id: string; to: number }>): Favorite[] {
      const place = ({ id, position }: Favorite): number =>
        id === payload.id ? payload.to + Math.sign(payload.to - position) / 2 : position;
      return numbered(sortBy(state, place));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(issuesSynced, (state, { payload }) => {
      const synced = keyBy(payload, (issue) => issue.id);
      state.forEach((favorite) => {
        const { key, summary, issueType } = synced[favorite.id] ?? favorite;
        Object.assign(favorite, { key, summary, issueType });
      });
    }),
});

export const { favoriteAdded, favoriteRemoved, favoriteMoved } = favorites.actions;
