/** What makes up one figure of money in and out, across all projects or for the one chosen. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPastDue } from '#rules';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { CostRecordSheet } from '@/components/costs/CostRecordSheet';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useCashList } from '@/hooks/cash/reads';
import { today } from '@/services/clock';
import { PaidMarkButton } from '../../projects/costs/PaidMarkButton';
import { InvoiceCard } from '../../projects/invoices/InvoiceCard';
import { InvoiceDetailsSheet } from '../../projects/invoices/InvoiceDetailsSheet';

function BillCard({ bill: { title, category, invoiceNo, projectName, amount, dueDate }, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOverdue = isPastDue(dueDate, today());
  return (
    <RecordCard
      fill={isOverdue ? 'red' : 'orange'}
      title={title ?? t(`categories.${category}`)}
      detail={[projectName, invoiceNo].filter(Boolean).join(' · ')}
      figure={<Amount value={amount} />}
      {...props}
    >
      <Row spread wrap>
        <Text variant="small" tone="secondary">
          {t('invoices.dueOn', { date: format.day(dueDate) })}
        </Text>
        {isOverdue && <Tag label={t('invoices.status.overdue')} tone="red" icon="alert-circle" />}
      </Row>
    </RecordCard>
  );
}

export function CashSheet({ figure, project, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useCashList(figure, project?.id);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);

  function renderCard(item) {
    const card = { onPress: () => setOpened(item) };
    if (figure === 'outstanding') return <InvoiceCard isOwed invoice={item} {...card} />;
    if (figure === 'billsDue') return <BillCard bill={item} {...card} />;
    const { title, detail, amount, projectId, screen } =
      figure === 'committed'
        ? { ...item, title: item.supplier, detail: item.projectName, amount: item.open, screen: 'Expenses' }
        : { ...item, title: item.name, detail: item.client, projectId: item.id, screen: 'Invoices' };
    const openProject = () => {
      onClose();
      navigation.navigate('Project', { projectId, screen });
    };
    return (
      <RecordCard
        fill="blue"
        title={title}
        detail={detail}
        figure={<Amount value={amount} />}
        onPress={openProject}
      />
    );
  }

  const subtitle = [project?.name, figure !== 'outstanding' && t('cash.netHint')].filter(Boolean).join(' · ');
  return (
    <Sheet tall title={t(`cash.${figure}`)} subtitle={subtitle} onClose={onClose}>
      <List
        singleColumn
        read={read}
        renderCard={renderCard}
        empty={{ icon: 'checkmark-circle-outline', text: t(`cash.empty.${figure}`) }}
      />
      {opened && figure === 'outstanding' && (
        <InvoiceDetailsSheet id={opened.id} among={read.items} onClose={close} />
      )}
      {opened && figure === 'billsDue' && (
        <CostRecordSheet
          cost={opened}
          footer={<PaidMarkButton cost={opened} onDone={close} />}
          onClose={close}
        />
      )}
    </Sheet>
  );
}
