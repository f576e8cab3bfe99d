/** The company's currency: the owner's to change until the first money record, and explained after it. */
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { CurrencyField, CurrencySample } from '@/components/fields/CurrencyField';
import { SubmitButton } from '@/components/FormSheet';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useCurrencyName } from '@/context/currencyName';
import { useSession } from '@/context/session';
import { useCompanyChange } from '@/hooks/account/settings';
import { ProfileFrame } from './ProfileFrame';

function CurrencyForm({ currency, onSaved }) {
  const form = useCompanyChange({ currency }, onSaved);
  return (
    <>
      <CurrencyField {...form.field('currency')} />
      <SubmitButton form={form} />
    </>
  );
}

function FixedCurrency({ currency, isLocked }) {
  const { t } = useTranslation();
  const nameOf = useCurrencyName();
  return (
    <>
      <Text variant="subfigure">{nameOf(currency)}</Text>
      <CurrencySample currency={currency} />
      <Notice icon="lock-closed" text={isLocked ? t('currency.locked') : t('currency.ownerOnly')} />
    </>
  );
}

export function CurrencyPage({ navigation }) {
  const { t } = useTranslation();
  const { company, can } = useSession();
  const { currency, currencyLocked } = company;
  const back = () => navigation.popTo('Tabs', { screen: 'Settings' });
  return (
    <ProfileFrame narrow>
      <Stack gap="lg">
        <Row gap="xs">
          <IconButton icon="arrow-back" label={t('common.back')} onPress={back} />
          <Text variant="heading">{t('currency.title')}</Text>
        </Row>
        {can('editCompany') && !currencyLocked ? (
          <CurrencyForm currency={currency} onSaved={back} />
        ) : (
          <FixedCurrency currency={currency} isLocked={currencyLocked} />
        )}
      </Stack>
    </ProfileFrame>
  );
}
