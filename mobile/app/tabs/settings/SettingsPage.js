/** The user's own settings and, for managers, the company's. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TAX_DECIMALS } from '#rules';
import { SettingRow } from '@/components/account/SettingRow';
import { BrowserAdvice } from '@/components/BrowserAdvice';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Columns, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { width } from '@/constants/sizes';
import { useCurrencyName } from '@/context/currencyName';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useLeave } from '@/hooks/account/settings';
import { DeleteAccountSheet } from '../../account/DeleteAccountSheet';
import { LanguageSheet } from '../../account/LanguageSheet';
import { EmailSheet, NameSheet, PasswordSheet } from '../../account/ProfileSheets';
import { SignInsSheet } from '../../account/SignInsSheet';
import { officeScreen } from '../../office';
import { CompanyLogRow } from '../projects/log/CompanyLogRow';
import { BackupsSection } from './BackupsSection';
import { CompanyNameSheet, TaxSheet } from './CompanySheets';
import { ProfileFrame } from './ProfileFrame';

const FirmTermsSheet = officeScreen('FirmTermsSheet');

function CompanySection({ opens, navigation }) {
  const { t } = useTranslation();
  const { company, can } = useSession();
  const format = useFormat();
  const currencyName = useCurrencyName();
  const ownerOpens = (sheet) => (can('editCompany') ? opens(sheet) : undefined);
  return (
    <Section title={t('settings.company')}>
      <SettingRow
        fill="green"
        icon="people-outline"
        title={t('tabs.team')}
        detail={t('settings.teamDetail')}
        onPress={() => navigation.navigate('Team')}
      />
      <SettingRow
        fill="green"
        icon="hammer-outline"
        title={t('crew.list')}
        detail={t('crew.listDetail')}
        onPress={() => navigation.navigate('CrewList')}
      />
      <SettingRow
        fill="green"
        icon={company.currencyLocked ? 'lock-closed-outline' : 'cash-outline'}
        title={t('currency.title')}
        detail={currencyName(company.currency)}
        onPress={() => navigation.navigate('Currency')}
      />
      <SettingRow
        fill="green"
        icon="calculator-outline"
        title={t('settings.tax')}
        detail={format.percent(company.employerTaxPct, { maxDecimals: TAX_DECIMALS })}
        onPress={ownerOpens(TaxSheet)}
      />
      <SettingRow
        fill="green"
        icon="business-outline"
        title={t('onboarding.companyName')}
        detail={company.name}
        onPress={ownerOpens(CompanyNameSheet)}
      />
      {can('editCompany') && (
        <SettingRow
          fill="green"
          icon="receipt-outline"
          title={t('invoiceTerms.firm')}
          detail={t('invoiceTerms.firmDetail')}
          onPress={opens(FirmTermsSheet)}
        />
      )}
      {can('editCompany') && <CompanyLogRow />}
    </Section>
  );
}

export function SettingsPage({ navigation }) {
  const { t, i18n } = useTranslation();
  const { user, server, can } = useSession();
  const signOut = useLeave();
  const [OpenSheet, setOpenSheet] = useState(null);
  const opens = (sheet) => () => setOpenSheet(() => sheet);

  return (
    <ProfileFrame narrow={!can('seeMoney')}>
      <Columns gap="xl">
        {can('seeMoney') && <CompanySection opens={opens} navigation={navigation} />}
        <Section title={t('settings.account')}>
          <SettingRow
            icon="globe-outline"
            title={t('settings.language')}
            detail={LANGUAGE_NAMES[i18n.language]}
            onPress={opens(LanguageSheet)}
          />
          <SettingRow
            icon="person-outline"
            title={t('auth.name')}
            detail={user.displayName}
            onPress={opens(NameSheet)}
          />
          <SettingRow
            icon="mail-outline"
            title={t('auth.email')}
            detail={user.email}
            onPress={opens(EmailSheet)}
          />
          <SettingRow
            icon="key-outline"
            title={t('auth.password')}
            detail={user.hasPassword ? t('settings.setPassword') : t('settings.noPassword')}
            onPress={opens(PasswordSheet)}
          />
          <SettingRow
            icon="phone-portrait-outline"
            title={t('signIns.title')}
            detail={t('signIns.detail')}
            onPress={opens(SignInsSheet)}
          />
        </Section>
      </Columns>
      {can('editCompany') && <BackupsSection />}
      <Stack gap="sm" style={{ width: '100%', maxWidth: width.form, alignSelf: 'center' }}>
        <BrowserAdvice />
        <Button label={t('settings.signOut')} kind="outline" icon="log-out-outline" onPress={signOut} />
        <Button label={t('deletion.title')} kind="plain" onPress={opens(DeleteAccountSheet)} />
        <Text variant="caption" tone="secondary" align="center">
          {t('server.current', { host: new URL(server).host })}
        </Text>
      </Stack>
      {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
    </ProfileFrame>
  );
}
