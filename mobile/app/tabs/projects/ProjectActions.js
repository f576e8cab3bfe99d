/** The buttons in a project's header, and the sheets that they lead to. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { useIsOwnersToDelete } from '@/hooks/projects/reads';
import { DeleteProjectSheet, OwnersToDeleteSheet } from './DeleteProjectSheet';
import { LogButton } from './log/LogButton';
import { ProjectDetailsSheet } from './ProjectDetailsSheet';
import { ProjectSheet } from './ProjectSheet';

export function ProjectActions({ project }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [task, setTask] = useState(null);
  const isOwnersToDelete = useIsOwnersToDelete(project.id, { enabled: isOpen });
  const DeleteSheet = isOwnersToDelete ? OwnersToDeleteSheet : DeleteProjectSheet;
  const sheet = { project, onClose: () => setTask(null) };
  return (
    <>
      <LogButton projectId={project.id} subtitle={project.name} />
      <IconButton icon="ellipsis-horizontal" label={t('projects.details')} onPress={() => setOpen(true)} />
      {isOpen && (
        <ProjectDetailsSheet
          project={project}
          onEdit={() => setTask('edit')}
          onDelete={() => setTask('delete')}
          onClose={() => setOpen(false)}
        >
          {task === 'edit' && <ProjectSheet {...sheet} />}
          {task === 'delete' && <DeleteSheet {...sheet} />}
        </ProjectDetailsSheet>
      )}
    </>
  );
}
