import { useEffect, useRef } from 'react';

import { cityLocated, cityLookupFailed, selectCityLookupFailure } from '../../store/citySlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { selectAccount } from '../api/accountApi';
import { generatedApi } from '../api/generatedApi';

/** Resolves to whether it found the city. */
function lookUpCity(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device: { location } }) => {
    try {
      let permission = await location.getPermission();
      if (permission === 'undetermined') permission = await location.requestPermission();
      if (permission !== 'granted') {
        dispatch(cityLookupFailed('off'));
        return false;
      }
      const coordinate = await location.getCoordinate();
      // The user can turn the setting off, or sign out, while the device determines its position.
      if (!selectAccount(getState())?.autoCity) return false;
      // An untracked mutation leaves nothing about the request in the store.
      const request = generatedApi.endpoints.findNearestCity.initiate(
        { coordinate },
        { track: false },
      );
      dispatch(cityLocated(await dispatch(request).unwrap()));
      return true;
    } catch {
      dispatch(cityLookupFailed('failed'));
      return false;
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

/** Looks up the city at launch and on return to the foreground. A reconnection retries a failure. */
export function useAutomaticCity(): void {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectAccount(state)?.autoCity);
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector((state) => state.api.config.focused);
  const isLocated = useRef(false);

  useEffect(() => void (isLocated.current = false), [isEnabled, isForeground]);
  useEffect(() => {
    // `isEnabled` is undefined until the account is loaded.
    if (isEnabled === false) dispatch(cityLookupFailed('off'));
    if (!isEnabled || !isOnline || !isForeground || isLocated.current) return;
    void dispatch(lookUpCity()).then((isFound) => (isLocated.current = isFound));
  }, [dispatch, isEnabled, isOnline, isForeground]);
}
