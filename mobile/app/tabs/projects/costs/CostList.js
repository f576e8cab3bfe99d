/** A searchable list of a project's costs with its total, and the sheets that add, show and edit one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/Button';
import { CostRow } from '@/components/costs/CostRow';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { useCostList } from '@/hooks/costs/useCostList';
import { useStages } from '@/hooks/reads';
import { CostListHeader } from './CostListHeader';
import { CostSheet } from './CostSheet';
import { CrewSheet } from './CrewSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { QueuedCosts, QueuedEntrySheet } from './QueuedCosts';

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
  const [{ cost: opened, item, isEditing }, setOpen] = useState({});
  // A form keeps the record that it began with; the read-only sheet follows the list.
  const cost = isEditing ? opened : view.read.items.find(({ id }) => id === opened?.id);
  const close = () => setOpen({});
  const add = () => setOpen({ isEditing: true });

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

  const header = (!isBare || view.queued.length > 0 || above || besideSearch) && (
    <>
      {above}
      {isBare && besideSearch && <Row>{besideSearch}</Row>}
      {!isBare && (
        <CostListHeader view={view} stages={stages} withCategories={!kind} besideSearch={besideSearch} />
      )}
      {!isEditing && <QueuedCosts items={view.queued} onEdit={(queued) => setOpen({ item: queued })} />}
    </>
  );

  function closeSaved(record) {
    close();
    if (record) view.tellIfOutOfSight(record);
  }

  function openReport() {
    close();
    navigation.navigate('ReportDetail', { reportId: cost.reportId });
  }

  return (
    <>
      <List
        read={view.read}
        items={view.rows}
        header={header}
        empty={view.queued.length === 0 && empty}
        renderCard={(row) => <CostRow cost={row} onPress={() => setOpen({ cost: row })} />}
      />
      <AddButton label={addLabel} onPress={add} />
      {item && <QueuedEntrySheet item={item} onSaved={closeSaved} onClose={close} />}
      {isEditing ? (
        <EntrySheet
          projectId={project.id}
          stageId={likelyStageId(stages, view.chosen.stageId)}
          stages={stages}
          cost={cost}
          onSaved={closeSaved}
          onClose={close}
        />
      ) : (
        cost && (
          <CostSheet
            cost={cost}
            onEdit={() => setOpen({ cost, isEditing: true })}
            onOpenReport={openReport}
            onClose={close}
          />
        )
      )}
    </>
  );
}
