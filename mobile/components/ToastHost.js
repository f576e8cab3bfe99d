/** Shows the latest toast. The page and each sheet mount one, and only the topmost draws. */
import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { lifted, radius, space, target, width } from '@/constants/sizes';
import { createStore } from '@/services/store';
import { dismissToast, toastStore } from '@/services/toast';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 6000;
const hosts = createStore([]);

export function ToastHost() {
  const id = useId();
  const mounted = useSyncExternalStore(hosts.subscribe, hosts.get);
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.get);

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  // The page's host outlasts every sheet's, so it keeps the time.
  const isPage = mounted[0] === id;
  useEffect(() => {
    if (!toast || !isPage) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.text].filter(Boolean).join('. '));
    const timer = toast.stays ? undefined : setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, isPage]);

  return toast && mounted.at(-1) === id ? <Toast toast={toast} /> : null;
}

function Toast({ toast }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  function open() {
    dismissToast();
    toast.onPress?.();
  }

  return (
    <View style={[styles.room, { top: top + space.sm }]}>
      <Row role="alert" style={[styles.toast, toast.tone === 'error' && styles.error]}>
        <Touchable style={styles.words} onPress={open}>
          {Boolean(toast.title) && (
            <Text variant="label" tone="onDark">
              {toast.title}
            </Text>
          )}
          <Text variant="small" tone="onDark">
            {toast.text}
          </Text>
        </Touchable>
        <IconButton icon="close" tone="onDark" label={t('common.dismiss')} onPress={dismissToast} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: width.form,
    borderRadius: radius.card,
    backgroundColor: palette.ink,
    ...lifted,
  },
  error: { backgroundColor: palette.red },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: target.normal,
    padding: space.md,
    paddingLeft: space.lg,
  },
});
