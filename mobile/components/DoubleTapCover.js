/** Takes the second tap of a double tap, which would otherwise press whatever the first has just put there. */
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '@/services/store';

const DOUBLE_TAP_MS = 250;

const sheetsClosed = createStore(0);

function BriefCover() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View style={StyleSheet.absoluteFill} />;
}

/** Covers its sheet when that opens, when a sheet above it closes, and when `layoutKey` changes. */
export function DoubleTapCover({ layoutKey }) {
  const closed = useSyncExternalStore(sheetsClosed.subscribe, sheetsClosed.get);
  useLayoutEffect(() => () => sheetsClosed.set(sheetsClosed.get() + 1), []);
  return <BriefCover key={`${closed} ${layoutKey}`} />;
}
