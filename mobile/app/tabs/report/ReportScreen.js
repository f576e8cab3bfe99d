/** The Report tab: today's report, ready to fill in with or without a signal. */
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BrowserHint } from '@/components/BrowserAdvice';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SYNC_LOOKS, SyncTag } from '@/components/outbox/SyncTag';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { EmptyState, Loading, ReadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useSyncState, useTroubleCount, useUnsentCount } from '@/context/outbox';
import { useSession } from '@/context/session';
import { useProjects } from '@/hooks/reads';
import { useNewDrafts, useNewReport } from '@/hooks/reports/useNewReport';
import { today } from '@/services/clock';
import { hasContent } from '@/services/outbox/draft';
import { LocationLine } from './form/LocationLine';
import { OtherDrafts } from './form/OtherDrafts';
import { ReportForm } from './form/ReportForm';

const STATUS_KEYS = {
  queued: 'report.savedHere',
  syncing: 'report.savedHere',
  synced: 'report.arrived',
  incomplete: 'report.arrived',
};

/** Names its site once the form has left it, as it does a site that has just been completed. */
function JustSubmitted({ item, site, onPress }) {
  const { t } = useTranslation();
  const state = useSyncState(item);
  return (
    <Card aria-live="polite" fill={SYNC_LOOKS[state].fill} onPress={onPress}>
      {item.record.projectId !== site?.id && <Text variant="strong">{item.labels.siteName}</Text>}
      <Row spread wrap>
        <Text variant="label">{t(STATUS_KEYS[state] ?? 'report.heldUp')}</Text>
        <SyncTag state={state} />
      </Row>
      {item.record.lat === null && <LocationLine fix={null} />}
    </Card>
  );
}

function Trouble({ onPress }) {
  const { t } = useTranslation();
  const count = useTroubleCount();
  if (count === 0) return null;
  return (
    <Notice kind="warning" text={t('outbox.needAttention', { count })}>
      <Button kind="outline" size="glove" label={t('outbox.open')} onPress={onPress} />
    </Notice>
  );
}

function OutboxButton({ onPress }) {
  const { t } = useTranslation();
  const count = useUnsentCount();
  if (count === 0)
    return <IconButton size="glove" icon="cloud-done-outline" label={t('outbox.open')} onPress={onPress} />;
  return (
    <Button
      kind="outline"
      size="glove"
      icon="cloud-upload-outline"
      label={String(count)}
      aria-label={t('outbox.waiting', { number: count })}
      onPress={onPress}
    />
  );
}

function TodaysReport({ stored, projects, navigation, requestedSiteId }) {
  const { t } = useTranslation();
  const { can } = useSession();
  const form = useNewReport(stored, projects);
  const openOutbox = () => navigation.navigate('Outbox');

  const goToSite = useEffectEvent((projectId) => {
    navigation.setParams({ projectId: undefined });
    form.openSite(projectId);
  });
  useEffect(() => {
    if (requestedSiteId) goToSite(requestedSiteId);
  }, [requestedSiteId]);

  const status = form.lastItem && (
    <JustSubmitted item={form.lastItem} site={form.site} onPress={openOutbox} />
  );
  const header = (
    <>
      <Trouble onPress={openOutbox} />
      <OtherDrafts drafts={form.otherDrafts} />
      <BrowserHint />
    </>
  );
  if (form.sites.length === 0 && !hasContent(form.draft)) {
    const isManager = can('editProjects');
    return (
      <Page narrow>
        {status}
        {header}
        <EmptyState
          icon="construct-outline"
          text={
            isManager
              ? t('report.noSitesManager')
              : t(projects.length > 0 ? 'report.noActiveSites' : 'report.noSitesWorker')
          }
          actionLabel={isManager && t('tabs.projects')}
          onAction={() => navigation.navigate('Projects')}
        />
      </Page>
    );
  }
  return <ReportForm form={form} submitLabel={t('report.submit')} header={header} status={status} />;
}

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const projects = useProjects();
  const stored = useNewDrafts();
  return (
    <Screen
      title={t('report.title')}
      subtitle={format.day(stored?.draft.date ?? today(), { style: 'long' })}
      actions={<OutboxButton onPress={() => navigation.navigate('Outbox')} />}
    >
      <ReadState read={projects}>
        {(items) =>
          stored ? (
            <TodaysReport
              stored={stored}
              projects={items}
              navigation={navigation}
              requestedSiteId={route.params?.projectId}
            />
          ) : (
            <Loading />
          )
        }
      </ReadState>
    </Screen>
  );
}
