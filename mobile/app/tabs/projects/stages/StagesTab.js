/** A project's stages in their order. The open one is named in the route, so that a notification can lead to it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, IconButton } from '@/components/Button';
import { SearchField } from '@/components/fields/SearchField';
import { Row, Stack } from '@/components/Layout';
import { List } from '@/components/List';
import { pastelAt } from '@/constants/palette';
import { useSession } from '@/context/session';
import { useStagesWithQueued } from '@/hooks/reports/reads';
import { searchIn } from '@/services/search';
import { ProjectLogSheet } from './ProjectLogSheet';
import { StageCard } from './StageCard';
import { StageDetailsSheet } from './StageDetailsSheet';
import { StageSheet } from './StageSheet';

export function StagesTab({ project, navigation, route }) {
  const { t } = useTranslation();
  const { can } = useSession();
  const read = useStagesWithQueued(project.id);
  const stages = read.items;
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState(null);
  const opened = stages.find(({ id }) => id === route.params?.stageId);
  const open = (stageId) => navigation.setParams({ stageId });
  const add = () => setSheet('new');
  const close = () => setSheet(null);

  const header = stages.length > 0 && (
    <Row gap="xs">
      <Stack grow>
        <SearchField label={t('stages.search')} value={search} onChange={setSearch} />
      </Stack>
      {can('readAuditLog') && (
        <IconButton icon="time-outline" label={t('log.title')} onPress={() => setSheet('log')} />
      )}
    </Row>
  );
  const guidance = can('editProjects')
    ? { text: t('stages.empty'), actionLabel: t('stages.new'), onAction: add }
    : { text: t('stages.noneYet') };

  return (
    <>
      <List
        read={read}
        items={searchIn(stages, search, (stage) => stage.name)}
        header={header}
        empty={stages.length > 0 ? { text: t('common.noMatches') } : { icon: 'layers-outline', ...guidance }}
        renderCard={(stage, index) => (
          <StageCard
            stage={stage}
            withMoney={can('seeMoney')}
            fill={stage.status === 'finalized' ? 'grey' : pastelAt(index)}
            onPress={() => open(stage.id)}
          />
        )}
      />
      {can('editProjects') && <AddButton label={t('stages.new')} onPress={add} />}
      {sheet === 'new' && <StageSheet projectId={project.id} stages={stages} onClose={close} />}
      {sheet === 'log' && <ProjectLogSheet projectId={project.id} onClose={close} />}
      {opened && <StageDetailsSheet stage={opened} stages={stages} onClose={() => open(undefined)} />}
    </>
  );
}
