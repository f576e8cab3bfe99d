/** The company's projects; for a field worker, those they are assigned to. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Row, Stack } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { width } from '@/constants/sizes';
import { useSession } from '@/context/session';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { fillOfProject, ProjectCard } from './ProjectCard';
import { ProjectSheet } from './ProjectSheet';
import { useProjectTable } from './useProjectTable';

export function ProjectsList({ navigation }) {
  const { t } = useTranslation();
  const canCreate = useSession().can('editProjects');
  const list = useProjectList();
  const [isCreating, setCreating] = useState(false);
  const create = () => setCreating(true);
  const open = ({ id }) => navigation.navigate('Project', { projectId: id });
  const table = useProjectTable(list.items);

  const header = (list.read.items.length > 0 || list.isSearching) && (
    <Row wrap gap="md">
      <Stack grow style={{ minWidth: width.search }}>
        <SearchField label={t('projects.search')} value={list.search} onChange={list.setSearch} />
      </Stack>
      {list.archivedCount > 0 && !list.isSearching && (
        <Chip
          role="checkbox"
          icon="archive-outline"
          label={t('projects.archive', { number: list.archivedCount })}
          chosen={list.showsArchive}
          onPress={list.toggleArchive}
        />
      )}
    </Row>
  );

  function guidance() {
    if (list.isSearching) return { text: t('common.noMatches') };
    if (list.archivedCount > 0)
      return {
        icon: 'archive-outline',
        text: t('projects.allArchived'),
        actionLabel: t('projects.showArchived'),
        actionKind: 'outline',
        onAction: list.toggleArchive,
      };
    const icon = 'business-outline';
    if (!canCreate) return { icon, text: t('projects.noneAssigned') };
    return { icon, text: t('projects.empty'), actionLabel: t('projects.new'), onAction: create };
  }

  return (
    <Screen wide title={t('tabs.projects')}>
      <List
        read={list.read}
        items={list.items}
        header={header}
        empty={guidance()}
        add={canCreate && { label: t('projects.new'), aboveTabBar: true, onPress: create }}
        table={{ ...table, fillOf: fillOfProject, onOpen: open }}
        renderCard={(project) => <ProjectCard project={project} onPress={() => open(project)} />}
      />
      {isCreating && <ProjectSheet onCreated={list.clearFilters} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
