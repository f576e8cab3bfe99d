/** The change orders of one stage, in its sheet. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { ChangeCard } from './ChangeCard';
import { ChangeDetailsSheet } from './ChangeDetailsSheet';

export function StageChanges({ changes }) {
  const { t } = useTranslation();
  const [openedId, open] = useState(null);
  const opened = changes.find(({ id }) => id === openedId);
  return (
    <Section title={t('changes.title')}>
      {changes.map((change) => (
        <ChangeCard key={change.id} change={change} onPress={() => open(change.id)} />
      ))}
      {opened && <ChangeDetailsSheet change={opened} onClose={() => open(null)} />}
    </Section>
  );
}
