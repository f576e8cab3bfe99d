/** A project's stages in their order. The open one is named in the route, so that a notification can lead to it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/fields/SearchField';
import { Row, Stack } from '@/components/Layout';
import { List } from '@/components/List';
import { Split } from '@/components/Split';
import { useSession } from '@/context/session';
import { useChangeOrders } from '@/hooks/changes/reads';
import { useStagesWithQueued } from '@/hooks/reports/reads';
import { searchIn } from '@/services/search';
import { officeScreen } from '../../../office';
import { ChangesEntry } from '../changes/ChangesEntry';
import { useImportOffer } from '../imports/useImportOffer';
import { fillOfStage, StageCard } from './StageCard';
import { StageDetailsSheet } from './StageDetailsSheet';
import { StageSheet } from './StageSheet';
import { useStageColumns } from './useStageColumns';

const ChangesSheet = officeScreen('ChangesSheet');

export function StagesTab({ project, navigation, route }) {
  const { t } = useTranslation();
  const { can } = useSession();
  const read = useStagesWithQueued(project.id);
  const stages = read.items;
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const changes = useChangeOrders(project.id).items;
  const changesOf = ({ id }) => changes.filter(({ stageId }) => stageId === id);
  const [showsChanges, showChanges] = useState(false);
  const importing = useImportOffer({ kind: 'stages', project });
  const opened = stages.find(({ id }) => id === route.params?.stageId);
  const open = (stageId) => navigation.setParams({ stageId });
  const columns = useStageColumns(stages, changesOf);
  const add = () => setAdding(true);

  function showAdded() {
    setAdding(false);
    setSearch('');
  }

  // Beside the import and the change orders, a phone has room for one word.
  const searchField = (
    <SearchField
      label={t('stages.search')}
      placeholder={t('common.search')}
      value={search}
      onChange={setSearch}
    />
  );
  const header = can('editProjects') ? (
    <ChangesEntry
      changes={changes}
      search={
        <Row gap="xs">
          <Stack grow>{searchField}</Stack>
          {importing.icon}
        </Row>
      }
      onOpen={() => showChanges(true)}
    />
  ) : (
    searchField
  );
  const guidance = can('editProjects')
    ? { text: t('stages.empty'), actionLabel: t('stages.new'), onAction: add, children: importing.button }
    : { text: t('stages.noneYet') };
  const finalized = {
    holds: ({ status }) => status === 'finalized',
    label: (number) => t('stages.folded', { number }),
  };

  return (
    <Split>
      <List
        read={read}
        items={searchIn(stages, search, (stage) => stage.name)}
        header={stages.length > 0 && header}
        empty={stages.length > 0 ? { text: t('common.noMatches') } : { icon: 'layers-outline', ...guidance }}
        add={can('editProjects') && { label: t('stages.new'), onPress: add }}
        table={{
          label: t('tabs.stages'),
          columns,
          fold: !search && finalized,
          fillOf: fillOfStage,
          openedId: opened?.id,
          onOpen: ({ id }) => open(id),
        }}
        renderCard={(stage) => (
          <StageCard
            stage={stage}
            changes={changesOf(stage)}
            withMoney={can('seeMoney')}
            onPress={() => open(stage.id)}
          />
        )}
      />
      {importing.sheet}
      {isAdding && (
        <StageSheet
          projectId={project.id}
          stages={stages}
          onSaved={showAdded}
          onClose={() => setAdding(false)}
        />
      )}
      {showsChanges && <ChangesSheet project={project} stages={stages} onClose={() => showChanges(false)} />}
      {opened && (
        <StageDetailsSheet
          key={opened.id}
          stage={opened}
          stages={stages}
          changes={changesOf(opened)}
          onClose={() => open(undefined)}
        />
      )}
    </Split>
  );
}
