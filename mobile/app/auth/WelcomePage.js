/** The first page: what the app is for, and the ways in. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SitePicture } from '@/components/account/SitePicture';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row, Stack, useIsWide } from '@/components/Layout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { palette } from '@/constants/palette';
import { space, width } from '@/constants/sizes';
import { LanguageSheet } from '../account/LanguageSheet';

export function WelcomePage({ navigation }) {
  const { t, i18n } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const isWide = useIsWide();
  const align = isWide ? 'left' : 'center';
  const language = LANGUAGE_NAMES[i18n.language];

  return (
    <Screen fill="yellow">
      <Page>
        <Row spread wrap style={styles.top}>
          <Text variant="heading" role="none" tone="forest">
            {t('auth.appName')}
          </Text>
          <Chip
            role="button"
            icon="globe-outline"
            label={language}
            aria-label={`${t('settings.language')}: ${language}`}
            trailingIcon="chevron-down"
            onPress={() => setChoosing(true)}
          />
        </Row>
        <Stack gap="xl" style={[styles.body, isWide && styles.wideBody]}>
          <SitePicture style={isWide ? styles.widePicture : styles.picture} />
          <Stack gap="xl" grow={isWide} style={styles.words}>
            <Stack gap="sm">
              <Text variant="title" align={align}>
                {t('auth.headline')}
              </Text>
              <Text align={align}>{t('auth.promise')}</Text>
            </Stack>
            <Stack>
              <Button label={t('auth.signUp')} kind="dark" onPress={() => navigation.navigate('SignUp')} />
              <Button
                label={t('auth.signIn')}
                kind="outline"
                style={styles.onYellow}
                onPress={() => navigation.navigate('SignIn')}
              />
            </Stack>
            <Text variant="caption" align={align}>
              {t('auth.noAds')}
            </Text>
          </Stack>
        </Stack>
      </Page>
      {isChoosing && <LanguageSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.sm },
  body: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  wideBody: { flexDirection: 'row', alignItems: 'center', gap: 2 * space.xl },
  picture: { flexGrow: 1, minHeight: width.form / 4, maxHeight: width.form },
  widePicture: { flex: 1, aspectRatio: 1, maxWidth: width.form },
  words: { width: '100%', maxWidth: 0.75 * width.form, alignSelf: 'center' },
  onYellow: { backgroundColor: palette.yellow },
});
