/** Where the device is, followed only while the report form is in view. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { watchLocation } from '@/services/device/location';

const FINDING = { state: 'finding', fix: null };
/** A fix from before a longer absence may be from another site. */
const LONGEST_ABSENCE_MS = 5 * 60_000;
/** Long enough to have switched location on in the settings. Android's request for permission is an absence too. */
const VISIT_TO_SETTINGS_MS = 3000;

const sixDecimals = (degrees) => Number(degrees.toFixed(6));

const fixOf = ({ latitude, longitude, accuracy }) => ({
  lat: sixDecimals(latitude),
  lng: sixDecimals(longitude),
  gpsAccuracyM: accuracy > 0 ? Math.ceil(accuracy) : null,
});

/** `{ state, fix }`, the state being `finding`, `found` or `unavailable`. */
export function useSiteFix() {
  const isFocused = useIsFocused();
  const [position, setPosition] = useState(FINDING);
  const [returns, setReturns] = useState(0);

  const patienceMs = useEffectEvent(() =>
    position.state === 'unavailable' ? VISIT_TO_SETTINGS_MS : LONGEST_ABSENCE_MS,
  );
  useEffect(() => {
    let staleAt = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') staleAt ??= Date.now() + patienceMs();
      else if (staleAt && Date.now() > staleAt) setReturns((count) => count + 1);
      if (state === 'active') staleAt = null;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    const stop = watchLocation({
      onFix: (coords) => isCurrent && setPosition({ state: 'found', fix: fixOf(coords) }),
      onUnavailable: () =>
        isCurrent && setPosition((now) => (now.fix ? now : { state: 'unavailable', fix: null })),
    });
    return () => {
      isCurrent = false;
      stop();
      setPosition(FINDING);
    };
  }, [isFocused, returns]);

  return position;
}
