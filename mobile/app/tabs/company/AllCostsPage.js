/** Every project's costs in one list, to search and to export. A cost is changed in its project. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CostRecordSheet } from '@/components/costs/CostRecordSheet';
import { CostRow } from '@/components/costs/CostRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useCostList } from '@/hooks/costs/useCostList';
import { CostListHeader } from '../projects/costs/CostListHeader';
import { useCostColumns } from '../projects/costs/useCostColumns';

export function AllCostsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { search = '', month = null } = route.params ?? {};
  const view = useCostList(null, null, { search, month });
  const columns = useCostColumns(null, view.read.total, { withProject: true });
  const [openedId, setOpenedId] = useState(null);
  const cost = view.read.items.find(({ id }) => id === openedId);
  const close = () => setOpenedId(null);

  function openProject() {
    close();
    navigation.navigate('Project', { projectId: cost.projectId, screen: 'Expenses' });
  }
  const empty = view.isFiltered
    ? {
        text: t('common.noMatches'),
        actionLabel: t('costs.clearFilters'),
        actionKind: 'outline',
        onAction: view.clear,
      }
    : { icon: 'receipt-outline', text: t('allCosts.empty') };

  return (
    <Screen title={t('allCosts.title')} onBack={navigation.goBack}>
      <List
        read={view.read}
        header={<CostListHeader view={view} withCategories />}
        empty={empty}
        table={{
          label: t('allCosts.title'),
          columns,
          totalLabel: view.isFiltered ? t('costs.filteredTotal') : t('terms.total'),
          openedId,
          onOpen: ({ id }) => setOpenedId(id),
        }}
        renderCard={(row) => <CostRow withProject cost={row} onPress={() => setOpenedId(row.id)} />}
      />
      <CostRecordSheet
        cost={cost}
        footer={<Button kind="outline" label={t('allCosts.openProject')} onPress={openProject} />}
        onClose={close}
      />
    </Screen>
  );
}
