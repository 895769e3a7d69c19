import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { Coordinate } from '../../device/types';
import { useAppDispatch } from '../../store/hooks';
import { userCoordinateChanged } from '../../store/restaurantFilterSlice';
import type { AppThunk } from '../../store/types';

/** Stores and returns the current position, or returns null. It never shows a prompt. */
export function refreshUserCoordinate(): AppThunk<Promise<Coordinate | null>> {
  return async (dispatch, _getState, { device: { location } }) => {
    if ((await location.getPermission()) !== 'granted') {
      dispatch(userCoordinateChanged(null));
      return null;
    }
    // After a failed lookup the last position stays in the store, for the distances in lists.
    const coordinate = await location.getCoordinate().catch(() => null);
    if (coordinate) dispatch(userCoordinateChanged(coordinate));
    return coordinate;
  };
}

/** Looks up the position whenever the user returns to the screen. */
export function useUserCoordinateRefresh(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshUserCoordinate());
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void dispatch(refreshUserCoordinate());
      });
      return () => subscription.remove();
    }, [dispatch]),
  );
}
