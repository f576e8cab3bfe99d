/** The ways to the pages that span all projects: a chip for each at a desk, and elsewhere one chip that lists them. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/account/SettingRow';
import { Chip } from '@/components/Chip';
import { Stack, useIsDesk } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { companyPages } from './pages';

export function CompanyLinks({ onOpen }) {
  const { t } = useTranslation();
  const [isListed, setListed] = useState(false);

  function open(name) {
    setListed(false);
    onOpen(name);
  }

  if (useIsDesk()) {
    return companyPages.map(({ name, labelKey, icon }) => (
      <Chip key={name} role="button" icon={icon} label={t(labelKey)} onPress={() => open(name)} />
    ));
  }
  return (
    <>
      <Chip role="button" label={t('dashboard.more')} onPress={() => setListed(true)} />
      {isListed && (
        <Sheet title={t('dashboard.more')} onClose={() => setListed(false)}>
          <Stack gap="sm">
            {companyPages.map(({ name, labelKey, icon }) => (
              <SettingRow key={name} icon={icon} title={t(labelKey)} onPress={() => open(name)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
