/** A project's change orders, and the sheets that add and show one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useChangeOrders } from '@/hooks/changes/reads';
import { ChangeCard } from './ChangeCard';
import { ChangeDetailsSheet } from './ChangeDetailsSheet';
import { ChangeSheet } from './ChangeSheet';

export function ChangesSheet({ project, stages, onClose }) {
  const { t } = useTranslation();
  const read = useChangeOrders(project.id);
  const [{ id, isAdding }, setOpen] = useState({});
  const opened = read.items.find((change) => change.id === id);
  const close = () => setOpen({});
  return (
    <Sheet
      tall
      title={t('changes.title')}
      subtitle={project.name}
      footer={<Button icon="add" label={t('changes.new')} onPress={() => setOpen({ isAdding: true })} />}
      onClose={onClose}
    >
      <List
        singleColumn
        read={read}
        empty={{ icon: 'git-compare-outline', text: t('changes.empty') }}
        renderCard={(change) => <ChangeCard change={change} onPress={() => setOpen({ id: change.id })} />}
      />
      {isAdding && <ChangeSheet projectId={project.id} stages={stages} onClose={close} />}
      {opened && <ChangeDetailsSheet change={opened} onClose={close} />}
    </Sheet>
  );
}
