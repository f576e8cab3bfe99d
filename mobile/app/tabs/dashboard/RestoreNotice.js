/** Tells the owner that a restore has taken the records back, until they dismiss it. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';
import { useStorage } from '@/hooks/storage/reads';
import { useDismissRestoreNotice } from '@/hooks/storage/writes';

export function RestoreNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const wentBackTo = useStorage().data?.wentBackTo;
  const { dismiss, isBusy } = useDismissRestoreNotice();
  if (!wentBackTo) return null;
  return (
    <Notice kind="warning" text={t('storage.restored', { time: format.instant(wentBackTo) })}>
      <Row wrap>
        <Button label={t('storage.checkTeam')} kind="dark" onPress={() => navigation.navigate('Team')} />
        <Button label={t('common.dismiss')} kind="plain" busy={isBusy} onPress={dismiss} />
      </Row>
    </Notice>
  );
}
