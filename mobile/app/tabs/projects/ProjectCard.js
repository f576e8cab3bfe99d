/** A project in the list. The server gives its `outlook` to managers alone. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

const STATUS_LOOKS = {
  active: { tone: 'link', icon: 'hammer' },
  completed: { tone: 'green', icon: 'checkmark-circle' },
  archived: { icon: 'archive' },
};

export const isLoss = ({ outlook }) => Boolean(outlook) && toCents(outlook.profit) < 0;

export const isPastContract = ({ progressPct }) => progressPct > 100;

export function fillOfProject(project) {
  if (project.status !== 'active') return project.status === 'completed' ? 'green' : 'grey';
  if (isLoss(project)) return 'red';
  return project.outlook?.headingOverBudget ? 'orange' : 'blue';
}

/** The project's status, or the trouble that an active one is heading for, as a Tag's props. */
export function standingOf(t, project) {
  const troubles = {
    red: { label: t('projects.headingForLoss'), tone: 'red', icon: 'trending-down' },
    orange: { label: t('outlook.headingOver'), tone: 'amber', icon: 'warning' },
  };
  const { status } = project;
  return (
    troubles[fillOfProject(project)] ?? { label: t(`projects.status.${status}`), ...STATUS_LOOKS[status] }
  );
}

export const ProjectStatus = ({ status }) => <Tag {...standingOf(useTranslation().t, { status })} />;

export function ProjectCard({ project, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, client, progressPct, outlook } = project;
  const figure = <Text variant="subfigure">{format.progress(progressPct)}</Text>;
  return (
    <RecordCard title={name} detail={client} figure={figure} fill={fillOfProject(project)} {...props}>
      <ProgressBar label={t('terms.progress')} percent={progressPct} />
      {isPastContract(project) && (
        <Text variant="small" tone="secondary">
          {t('projects.pastContract')}
        </Text>
      )}
      <Row spread wrap>
        <Tag {...standingOf(t, project)} />
        {Number.isFinite(outlook?.marginPct) && (
          <Text variant="small" tone="secondary">
            {outlook.isResult ? t('outlook.resultMargin') : t('outlook.margin')}{' '}
            <Text variant="label" tone={isLoss(project) ? 'red' : 'ink'}>
              {format.percent(outlook.marginPct)}
            </Text>
          </Text>
        )}
      </Row>
    </RecordCard>
  );
}
