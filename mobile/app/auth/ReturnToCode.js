/** A phone may close the app while its user fetches a code from their mail. It then opens on that code's page. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { awaitedCode } from '@/hooks/account/signIn';

export function ReturnToCode() {
  const navigation = useNavigation();

  useEffect(() => {
    function openCodePage() {
      const awaited = awaitedCode();
      // An address that names another page is followed.
      if (awaited && !navigation.canGoBack())
        navigation.navigate('EmailCode', awaited.isForgotten ? { forgot: true } : undefined);
    }
    if (navigation.isReady()) openCodePage();
    return navigation.addListener('ready', openCodePage);
  }, [navigation]);

  return null;
}
