import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToConflictCopies } from '@/sync/conflict-events';

/** Keeps every open screen of the stack on this device's version when a sync conflict gives that a new id. */
export function useConflictRedirect(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      subscribeToConflictCopies(({ idName, sourceId, copyId }) => {
        for (const route of navigation.getState()?.routes ?? []) {
          const params: Record<string, unknown> = { ...route.params };
          if (params[idName] === sourceId)
            navigation.dispatch({ ...CommonActions.setParams({ [idName]: copyId }), source: route.key });
        }
      }),
    [navigation],
  );
}
