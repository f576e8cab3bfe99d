/** In a browser: how to put the app on the home screen, and what plain HTTP takes away. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/sizes';
import { useOutboxIsOpen, useUnsentCount } from '@/context/outbox';
import { browserAdvice } from '@/services/device/browserAdvice';
import { preferences } from '@/services/device/preferences';
import { IconButton } from './Button';
import { Notice } from './Notice';

const LOOKS = {
  plainHttp: { textKey: 'browser.plainHttp', kind: 'warning' },
  install: { textKey: 'browser.install', icon: 'phone-portrait-outline' },
  installOnIphone: { textKey: 'browser.installOnIphone', icon: 'share-outline' },
};
const SEND_FIRST = { textKey: 'browser.sendBeforeInstalling' };

function Advice({ name, action }) {
  const { t } = useTranslation();
  const hasUnsent = useUnsentCount() > 0;
  if (!useOutboxIsOpen()) return null;
  // An iPhone's home-screen app does not share Safari's storage, so what waits here would be left behind.
  const { textKey, ...look } = name === 'installOnIphone' && hasUnsent ? SEND_FIRST : LOOKS[name];
  return <Notice {...look} text={t(textKey)} action={action} />;
}

/** All that applies, for a page where it is in nobody's way. */
export const BrowserAdvice = () => browserAdvice().map((name) => <Advice key={name} name={name} />);

const preferenceOf = (name) => `dismissed.${name}`;

async function firstUndismissed() {
  for (const name of browserAdvice()) if (!(await preferences.read(preferenceOf(name)))) return name;
  return null;
}

/** One piece of advice at a time, until it is dismissed on this device. */
export function BrowserHint() {
  const { t } = useTranslation();
  const [name, setName] = useState(null);
  useEffect(() => void firstUndismissed().then(setName), []);
  if (!name) return null;

  // The next one waits for the next start, or a double tap would dismiss it unread.
  function dismiss() {
    setName(null);
    preferences.write(preferenceOf(name), 'yes');
  }
  const close = (
    <IconButton icon="close" label={t('common.dismiss')} style={styles.close} onPress={dismiss} />
  );
  return <Advice name={name} action={close} />;
}

const styles = StyleSheet.create({ close: { margin: -space.md, marginLeft: 'auto' } });
