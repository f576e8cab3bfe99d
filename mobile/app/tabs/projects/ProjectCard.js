/** A project in the list. It shows no money, so it serves every role. */
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

const STATUS_LOOKS = {
  active: { tone: 'link', icon: 'hammer' },
  completed: { tone: 'green', icon: 'checkmark-circle' },
  archived: { icon: 'archive' },
};

export function ProjectStatus({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`projects.status.${status}`)} {...STATUS_LOOKS[status]} />;
}

export function ProjectCard({ project, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = <Text variant="subfigure">{format.percent(project.progressPct)}</Text>;
  return (
    <RecordCard title={project.name} detail={project.client} figure={figure} {...props}>
      <ProgressBar label={t('terms.progress')} percent={project.progressPct} />
      <ProjectStatus status={project.status} />
    </RecordCard>
  );
}
