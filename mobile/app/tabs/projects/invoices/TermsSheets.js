/** The terms that a firm and a project set once for their invoices, and the way to them from the Invoices tab. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/account/SettingRow';
import { ChipsField } from '@/components/fields/ChipsField';
import { CheckField } from '@/components/fields/CheckField';
import { PercentField } from '@/components/fields/PercentField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Columns } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/context/session';
import { useFirmTermsForm, useProjectTermsForm } from '@/hooks/invoices/useTermsForms';

const AS_PRINTED = { autoCapitalize: 'characters', autoCorrect: false };

export function FirmTermsSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useFirmTermsForm(onClose);
  const days = form.field('paymentDays');
  const timings = [false, true].map((value) => ({
    value,
    label: value ? t('invoiceTerms.atOnce') : t('invoiceTerms.onRelease'),
  }));
  return (
    <FormSheet title={t('invoiceTerms.firm')} form={form} onClose={onClose}>
      <TextField multiline label={t('invoiceTerms.address')} {...form.field('address')} />
      <TextField label={t('invoiceTerms.taxNumber')} {...AS_PRINTED} {...form.field('taxNumber')} />
      <TextField
        multiline
        autoCorrect={false}
        label={t('invoiceTerms.bankDetails')}
        {...form.field('bankDetails')}
      />
      <TextField
        label={t('invoiceTerms.paymentDays')}
        hint={t('invoiceTerms.paymentDaysHint')}
        inputMode="numeric"
        {...days}
        value={String(days.value ?? '')}
      />
      <Columns always>
        <PercentField label={t('invoiceTerms.vatPct')} {...form.field('vatPct')} />
        <TextField
          label={t('invoiceTerms.vatName')}
          placeholder={t('invoices.vat')}
          {...AS_PRINTED}
          {...form.field('vatName')}
        />
      </Columns>
      {Boolean(form.values.vatPct) && (
        <ChipsField
          label={t('invoiceTerms.vatOnRetention')}
          hint={t('invoiceTerms.vatOnRetentionHint')}
          options={timings}
          {...form.field('vatOnRetention')}
        />
      )}
      <Notice text={t('invoiceTerms.fromNow')} />
    </FormSheet>
  );
}

function ProjectTermsSheet({ project, onClose }) {
  const { t } = useTranslation();
  const form = useProjectTermsForm(project, onClose);
  return (
    <FormSheet title={t('invoiceTerms.project')} subtitle={project.name} form={form} onClose={onClose}>
      <TextField label={t('projects.client')} {...form.field('client')} />
      <TextField multiline label={t('invoiceTerms.clientAddress')} {...form.field('clientAddress')} />
      <TextField
        label={t('invoiceTerms.clientTaxNumber')}
        {...AS_PRINTED}
        {...form.field('clientTaxNumber')}
      />
      <PercentField
        label={t('invoiceTerms.retention')}
        hint={t('invoiceTerms.retentionHint')}
        {...form.field('retentionPct')}
      />
      <CheckField
        label={t('invoiceTerms.reverseCharge')}
        hint={t('invoiceTerms.reverseChargeHint')}
        {...form.field('reverseCharge')}
      />
      <Notice text={t('invoiceTerms.fromNow')} />
    </FormSheet>
  );
}

export function TermsSheet({ project, onDeposit, onClose }) {
  const { t } = useTranslation();
  const isOwner = useSession().can('editCompany');
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  return (
    <Sheet title={t('invoiceTerms.title')} onClose={onClose}>
      <SettingRow
        fill="green"
        icon="business-outline"
        title={t('invoiceTerms.firm')}
        detail={isOwner ? t('invoiceTerms.firmDetail') : t('invoiceTerms.ownerSets')}
        onPress={isOwner ? () => setOpened('firm') : undefined}
      />
      <SettingRow
        icon="person-outline"
        title={t('invoiceTerms.project')}
        detail={t('invoiceTerms.projectDetail')}
        onPress={() => setOpened('project')}
      />
      <SettingRow
        fill="purple"
        icon="wallet-outline"
        title={t('invoices.start.deposit')}
        detail={t('invoiceTerms.depositDetail')}
        onPress={onDeposit}
      />
      {opened === 'firm' && <FirmTermsSheet onClose={close} />}
      {opened === 'project' && <ProjectTermsSheet project={project} onClose={close} />}
    </Sheet>
  );
}
