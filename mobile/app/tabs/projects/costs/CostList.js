/** A searchable list of a project's costs with its total, and the sheets that add, show and edit one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CostRow } from '@/components/costs/CostRow';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Split } from '@/components/Split';
import { useCostList } from '@/hooks/costs/useCostList';
import { usePile } from '@/hooks/costs/usePile';
import { useStages } from '@/hooks/reads';
import { CostListHeader } from './CostListHeader';
import { CostSheet } from './CostSheet';
import { CrewSheet } from './CrewSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { QueuedCosts, QueuedEntrySheet } from './QueuedCosts';
import { useCostColumns } from './useCostColumns';

/** The stage to offer in a new record: the one filtered on, or the only open one. */
function likelyStageId(stages, filteredId) {
  const open = stages.filter(({ status }) => status === 'open');
  return (open.length === 1 ? open[0] : open.find(({ id }) => id === filteredId))?.id ?? null;
}

/** `above` heads the list. `besideSearch` is a small control, which stays when there is nothing to search. */
export function CostList({ project, navigation, kind, addLabel, emptyText, above, besideSearch }) {
  const { t } = useTranslation();
  const view = useCostList(project, kind);
  const stages = useStages(project.id).items;
  const columns = useCostColumns(kind, view.read.total);
  const pile = usePile();
  const [{ cost: opened, item, isEditing }, setOpen] = useState({});
  // A form keeps the record that it began with; the read-only sheet follows the list.
  const cost = isEditing ? opened : view.read.items.find(({ id }) => id === opened?.id);
  const add = () => setOpen({ isEditing: true });

  function close() {
    pile.end();
    setOpen({});
  }

  const EntrySheet = (cost?.kind ?? kind) === 'timesheet' ? CrewSheet : ExpenseSheet;
  const empty = view.isFiltered
    ? {
        text: t('common.noMatches'),
        actionLabel: t('costs.clearFilters'),
        actionKind: 'outline',
        onAction: view.clear,
      }
    : {
        icon: kind ? 'time-outline' : 'receipt-outline',
        text: emptyText,
        actionLabel: addLabel,
        onAction: add,
      };
  const isBare = !view.isFiltered && view.read.items.length === 0;

  const header = (!isBare || above || besideSearch) && (
    <>
      {above}
      {isBare && besideSearch && <Row>{besideSearch}</Row>}
      {!isBare && (
        <CostListHeader view={view} stages={stages} withCategories={!kind} besideSearch={besideSearch} />
      )}
    </>
  );
  const queued = view.queued.length > 0 && !isEditing && (
    <QueuedCosts items={view.queued} onEdit={(chosen) => setOpen({ item: chosen })} />
  );

  function closeSaved(record) {
    if (!pile.goOn()) close();
    if (record) view.tellIfOutOfSight(record);
  }

  function openReport() {
    close();
    navigation.navigate('ReportDetail', { reportId: cost.reportId });
  }

  return (
    <Split>
      <List
        read={view.read}
        items={view.rows}
        header={header}
        notices={queued}
        empty={view.queued.length === 0 && empty}
        add={{ label: addLabel, onPress: add }}
        table={{
          label: kind ? t('tabs.timesheets') : t('tabs.expenses'),
          columns,
          totalLabel: view.isFiltered ? t('costs.filteredTotal') : t('terms.total'),
          openedId: !isEditing && cost?.id,
          onOpen: (row) => setOpen({ cost: row }),
        }}
        renderCard={(row) => <CostRow cost={row} onPress={() => setOpen({ cost: row })} />}
      />
      {item && <QueuedEntrySheet item={item} onSaved={closeSaved} onClose={close} />}
      {isEditing ? (
        <EntrySheet
          key={pile.count}
          projectId={project.id}
          stageId={likelyStageId(stages, view.chosen.stageId)}
          stages={stages}
          cost={cost}
          previous={pile.previous}
          beforeSave={cost ? undefined : pile.beforeSave}
          onSaved={closeSaved}
          onClose={close}
        />
      ) : (
        cost && (
          <CostSheet
            key={cost.id}
            cost={cost}
            onEdit={() => setOpen({ cost, isEditing: true })}
            onOpenReport={openReport}
            onClose={close}
          />
        )
      )}
    </Split>
  );
}
