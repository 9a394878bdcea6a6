import { createStore } from 'zustand';

/** The model that the Halls tab is filtered by. A model's page sets it too. */
export const hallModelFilterStore = createStore<{ modelId?: string }>(() => ({}));

export function setHallModelFilter(modelId: string | undefined): void {
  hallModelFilterStore.setState({ modelId });
}
