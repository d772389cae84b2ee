import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { Favorite } from '../domain/types';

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
    favoriteAdded: (state, { payload }: PayloadAction<Favorite>): Favorite[] =>
      numbered([...state.slice(0, payload.position), payload, ...state.slice(payload.position)]),
    favoriteRemoved: (state, { payload: id }: PayloadAction<string>): Favorite[] =>
      numbered(state.filter((favorite) => favorite.id !== id)),
    favoriteMoved(state, { payload }: PayloadAction<{ id: string; to: number }>): Favorite[] {
      const place = ({ id, position }: Favorite): number =>
        id === payload.id ? payload.to + Math.sign(payload.to - position) / 2 : position;
      return numbered(sortBy(state, place));
    },
  },
});

export const { favoriteAdded, favoriteRemoved, favoriteMoved } = favorites.actions;
