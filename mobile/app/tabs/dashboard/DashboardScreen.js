/** The dashboard: are we making money, which way is it going, and which site needs attention? */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PERIODS } from '#rules';
import { Row, Stack, useIsWide } from '@/components/Layout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { ReadState, StaleNotice } from '@/components/States';
import { Text } from '@/components/Text';
import { useTextScale } from '@/components/useTextScale';
import { space } from '@/constants/sizes';
import { useSession } from '@/context/session';
import { useDashboard } from '@/hooks/dashboard/reads';
import { usePeriodNames } from '@/hooks/dashboard/usePeriodNames';
import { CompanyLinks } from '../company/CompanyLinks';
import { AlertCount } from './Alerts';
import { Answers } from './Answers';
import { ChosenProject } from './CutList';
import { Filters } from './Filters';
import { RestoreNotice } from './RestoreNotice';

const GREETING_WIDTH = 180;

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const isWide = useIsWide();
  const textScale = useTextScale();
  const [chosen, setProject] = useState(null);
  const [period, setPeriod] = useState(PERIODS[0]);
  const read = useDashboard(chosen?.id);
  const names = usePeriodNames(read.data?.today);
  const page = useRef(null);

  // The chosen project has been deleted.
  if (chosen && read.error?.status === 404) setProject(null);
  const project = chosen && (read.data?.projects.find(({ id }) => id === chosen.id) ?? chosen);
  const openProject = (projectId) => navigation.navigate('Project', { projectId });

  function narrowTo(next) {
    setProject(next);
    // The chip that says so, and that lifts the filter again, is at the top.
    page.current.scrollTo({ y: 0, animated: false });
  }

  const filters = (project || read.data?.projects.length > 0) && (
    <Filters
      project={project}
      period={period}
      nameOf={names.nameOf}
      onProject={setProject}
      onPeriod={setPeriod}
    >
      <CompanyLinks onOpen={navigation.navigate} />
    </Filters>
  );
  return (
    <Screen>
      <ChosenProject value={chosen?.id}>
        <Page ref={page} testID="dashboard" onRefresh={read.refetch}>
          <Row wrap style={styles.header}>
            <Stack gap="none" style={[styles.greeting, { flexBasis: GREETING_WIDTH * textScale }]}>
              <Text variant="title">{t('dashboard.greeting', { name: user.displayName.split(' ')[0] })}</Text>
              <Text variant="small" tone="secondary">
                {company.name}
              </Text>
            </Stack>
            {isWide && filters}
            {read.data && (
              <AlertCount dashboard={read.data} onOpen={({ projectId }) => openProject(projectId)} />
            )}
          </Row>
          <RestoreNotice />
          {!isWide && filters}
          <StaleNotice read={read} />
          <ReadState read={read}>
            {(dashboard) => (
              <Stack
                gap="lg"
                aria-busy={read.isPlaceholderData}
                style={read.isPlaceholderData && styles.waiting}
              >
                <Answers
                  dashboard={dashboard}
                  project={project}
                  period={period}
                  updatedAt={read.dataUpdatedAt}
                  onOpenProject={openProject}
                  onChooseProject={narrowTo}
                  names={names}
                  onOpenPage={navigation.navigate}
                />
              </Stack>
            )}
          </ReadState>
        </Page>
      </ChosenProject>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.xs },
  greeting: { flexGrow: 1, flexShrink: 1 },
  waiting: { opacity: 0.3, pointerEvents: 'none' },
});
