/** The company's projects; for a field worker, those they are assigned to. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { pastelAt } from '@/constants/palette';
import { useSession } from '@/context/session';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { ProjectCard } from './ProjectCard';
import { ProjectSheet } from './ProjectSheet';

export function ProjectsList({ navigation }) {
  const { t } = useTranslation();
  const canCreate = useSession().can('editProjects');
  const list = useProjectList();
  const [isCreating, setCreating] = useState(false);
  const create = () => setCreating(true);

  const header = (list.read.items.length > 0 || list.isSearching) && (
    <>
      <SearchField label={t('projects.search')} value={list.search} onChange={list.setSearch} />
      {list.archivedCount > 0 && !list.isSearching && (
        <Row>
          <Chip
            role="checkbox"
            icon="archive-outline"
            label={t('projects.archive', { number: list.archivedCount })}
            chosen={list.showsArchive}
            onPress={list.toggleArchive}
          />
        </Row>
      )}
    </>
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
    <Screen title={t('tabs.projects')}>
      <List
        read={list.read}
        items={list.items}
        header={header}
        empty={guidance()}
        renderCard={(project, index) => (
          <ProjectCard
            project={project}
            fill={project.status === 'active' ? pastelAt(index) : 'grey'}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          />
        )}
      />
      {canCreate && <AddButton aboveTabBar label={t('projects.new')} onPress={create} />}
      {isCreating && <ProjectSheet onCreated={list.clearFilters} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
