/** Assigns field workers to a project. Managers see every project, so they are not listed. */
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { Text } from '@/components/Text';
import { useSession } from '@/context/session';
import { useProjectTeam } from '@/hooks/projects/useProjectTeam';
import { MemberCard } from '../../team/MemberCard';

export function ProjectTeamTab({ project, navigation }) {
  const { t } = useTranslation();
  const { can } = useSession();
  const { read, workers, toggle } = useProjectTeam(project);
  const invite = can('manageTeam') && {
    actionLabel: t('team.invite'),
    onAction: () => navigation.navigate('Team', { inviting: true }),
  };
  return (
    <List
      read={read}
      items={workers}
      header={workers.length > 0 && <Text tone="secondary">{t('team.assignHint')}</Text>}
      empty={{ icon: 'people-outline', text: t('team.noWorkers'), ...invite }}
      renderCard={(worker) => (
        <MemberCard
          member={worker}
          role="checkbox"
          label={worker.displayName}
          aria-checked={worker.isAssigned}
          fill={worker.isAssigned ? 'green' : 'grey'}
          figure={
            <Icon
              size="large"
              name={worker.isAssigned ? 'checkbox' : 'square-outline'}
              tone={worker.isAssigned ? 'green' : 'secondary'}
            />
          }
          onPress={() => toggle(worker.userId)}
        />
      )}
    />
  );
}
