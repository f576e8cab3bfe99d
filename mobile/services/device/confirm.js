/** Asks a yes-or-no question in the system's own dialog, which can stand above an open sheet. */
import { Alert } from 'react-native';
import { i18next } from '../i18n';

export function confirm({ title, message, confirmLabel, cancelLabel = i18next.t('common.cancel'), danger }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
