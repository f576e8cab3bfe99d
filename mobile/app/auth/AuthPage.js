/** A sign-in page. It names the server, and asks for one first when the app has none. */
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/fields/TextField';
import { FormSheet, SubmitButton } from '@/components/FormSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/sizes';
import { useServerForm, useUsableServer } from '@/hooks/account/useServerForm';
import { YellowPage } from '../account/YellowPage';

function AddressField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('server.address')}
      hint={t('server.hint')}
      placeholder={t('server.example')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      {...form.field('address')}
    />
  );
}

function ServerSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({ onSaved: onClose });
  return (
    <FormSheet title={t('server.title')} form={form} submitLabel={t('server.connect')} onClose={onClose}>
      <AddressField form={form} />
    </FormSheet>
  );
}

function FirstServerPage({ onBack }) {
  const { t } = useTranslation();
  const form = useServerForm();
  return (
    <YellowPage title={t('server.title')} intro={t('server.intro')} onBack={onBack}>
      <AddressField form={form} />
      <SubmitButton form={form} label={t('server.connect')} kind="dark" />
    </YellowPage>
  );
}

export function AuthPage(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstPage = useNavigationState(({ routes }) => routes[0].key === key);
  const goBack = isFirstPage ? undefined : navigation.goBack;
  const server = useUsableServer();
  const [isChanging, setChanging] = useState(false);
  if (!server) return <FirstServerPage onBack={goBack} />;

  const below = (
    <>
      <Touchable style={styles.server} onPress={() => setChanging(true)}>
        <Text variant="small">{t('server.current', { host: new URL(server).host })}</Text>
        <Icon name="pencil" size="small" />
      </Touchable>
      {isChanging && <ServerSheet onClose={() => setChanging(false)} />}
    </>
  );
  return <YellowPage onBack={goBack} below={below} {...props} />;
}

const styles = StyleSheet.create({
  server: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: target.normal,
    marginVertical: -space.md,
  },
});
