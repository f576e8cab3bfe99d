/** The table of `projects`. A field worker's has no money. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { dayColumn, FigureText, ProgressCell, StatusCell } from '@/components/table/cells';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { isLoss, isPastContract, standingOf } from './ProjectCard';

const NOTE_MARK = '*';

export function useProjectTable(projects) {
  const { t } = useTranslation();
  const format = useFormat();
  const withMoney = useSession().can('seeMoney');
  const marginOf = ({ outlook }) => outlook?.marginPct ?? null;

  const money = [
    {
      title: t('terms.contractValue'),
      width: 144,
      spare: 1,
      cents: (project) => toCents(project.contractValue),
    },
    {
      title: t('outlook.profit'),
      width: 136,
      profit: true,
      cents: ({ outlook }) => (outlook ? toCents(outlook.profit) : null),
    },
    {
      title: t('outlook.margin'),
      width: 136,
      align: 'right',
      sortBy: marginOf,
      draw: (project) =>
        marginOf(project) !== null && (
          <FigureText variant="label" tone={isLoss(project) ? 'red' : 'ink'}>
            {format.percent(marginOf(project))}
          </FigureText>
        ),
    },
  ];

  return {
    label: t('tabs.projects'),
    note: projects.some(isPastContract) && `${NOTE_MARK} ${t('projects.pastContract')}`,
    columns: [
      { title: t('terms.project'), width: 176, grows: 3, names: true, text: (project) => project.name },
      { title: t('projects.client'), width: 128, grows: 1, spare: 2, text: (project) => project.client },
      {
        title: t('projects.statusLabel'),
        width: 176,
        sortBy: (project) => standingOf(t, project).label,
        draw: (project) => <StatusCell {...standingOf(t, project)} />,
      },
      { ...dayColumn(format, 'plannedEnd'), title: t('projects.plannedEnd'), spare: 3 },
      {
        title: t('terms.progress'),
        width: 136,
        align: 'right',
        sortBy: (project) => project.progressPct,
        draw: (project) => (
          <ProgressCell percent={project.progressPct} mark={isPastContract(project) ? NOTE_MARK : ''} />
        ),
      },
      ...(withMoney ? money : []),
    ],
  };
}
