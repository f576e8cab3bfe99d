/** The button in a project's header, and the sheets that it leads to. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { DeleteProjectSheet } from './DeleteProjectSheet';
import { ProjectDetailsSheet } from './ProjectDetailsSheet';
import { ProjectSheet } from './ProjectSheet';

export function ProjectActions({ project }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [task, setTask] = useState(null);
  const sheet = { project, onClose: () => setTask(null) };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('projects.details')} onPress={() => setOpen(true)} />
      {isOpen && (
        <ProjectDetailsSheet
          project={project}
          onEdit={() => setTask('edit')}
          onDelete={() => setTask('delete')}
          onClose={() => setOpen(false)}
        >
          {task === 'edit' && <ProjectSheet {...sheet} />}
          {task === 'delete' && <DeleteProjectSheet {...sheet} />}
        </ProjectDetailsSheet>
      )}
    </>
  );
}
