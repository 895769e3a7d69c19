import { useEffect } from 'react';

import { cityLocated, cityLookupFailed, selectCityLookupFailure } from '../../store/citySlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { selectAccount } from '../api/accountApi';
import { generatedApi } from '../api/generatedApi';

function lookUpCity(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { location } }) => {
    try {
      let permission = await location.getPermission();
      if (permission === 'undetermined') permission = await location.requestPermission();
      if (permission !== 'granted') {
        dispatch(cityLookupFailed('off'));
        return;
      }
      const coordinate = await location.getCoordinate();
      // The user can turn the setting off, or sign out, while the device determines its position.
      if (!selectAccount(getState())?.autoCity) return;
      // An untracked mutation leaves nothing about the request in the store.
      const request = generatedApi.endpoints.findNearestCity.initiate(
        { coordinate },
        { track: false },
      );
      dispatch(cityLocated(await dispatch(request).unwrap()));
    } catch {
      dispatch(cityLookupFailed('failed'));
    }
  };
}

/** A permission that the user grants within the app causes no return to the foreground. */
export function lookUpCityIfAllowed(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isWaiting = selectAccount(state)?.autoCity && selectCityLookupFailure(state) === 'off';
    if (isWaiting && selectIsOnline(state)) void dispatch(lookUpCity());
  };
}

/** Looks up the device's city at launch, on return to the foreground and on reconnection. */
export function useAutomaticCity(): void {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectAccount(state)?.autoCity);
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector((state) => state.api.config.focused);

  useEffect(() => {
    // `isEnabled` is undefined until the account is loaded.
    if (isEnabled === false) dispatch(cityLookupFailed('off'));
    else if (isEnabled && isOnline && isForeground) void dispatch(lookUpCity());
  }, [dispatch, isEnabled, isOnline, isForeground]);
}
