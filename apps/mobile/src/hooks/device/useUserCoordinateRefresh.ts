import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import { userCoordinateChanged } from '../../store/restaurantFilterSlice';
import type { AppThunk } from '../../store/types';

function refreshUserCoordinate(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device: { location } }) => {
    if ((await location.getPermission()) !== 'granted') {
      dispatch(userCoordinateChanged(null));
      return;
    }
    // After a failed lookup the last position stays, because the user did not ask for a new one.
    const coordinate = await location.getCoordinate().catch(() => null);
    if (coordinate) dispatch(userCoordinateChanged(coordinate));
  };
}

/** Looks up the position whenever the user returns to the screen. It never shows a prompt. */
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
