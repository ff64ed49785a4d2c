import { createSelector } from '@reduxjs/toolkit';

import type { State } from '@app/store';

export const selectClientsByName = createSelector(
  [(state: State) => state.records.clients],
  clients => [...clients.values()].sort((a, b) => a.name.localeCompare(b.name)),
);
