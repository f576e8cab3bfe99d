/** One report, sent or not, with edit and delete for those who may change it. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { IconButton } from '@/components/Button';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { ReadState, StaleNotice } from '@/components/States';
import { useSyncState } from '@/context/outbox';
import { useSession } from '@/context/session';
import { useStages } from '@/hooks/reads';
import { usePhotoFiles, useReport } from '@/hooks/reports/reads';
import { useOutboxActions } from '@/hooks/reports/useOutboxActions';
import { isUnsent } from '@/services/outbox/items';
import { LogButton } from '../projects/log/LogButton';
import { ReportDetails } from './ReportDetails';
import { ShareReportButton } from './ShareReportButton';

function Report({ read }) {
  const { data: report, item, siteName } = read;
  return (
    <Page>
      <StaleNotice read={read} />
      <ReportDetails
        report={report}
        item={item}
        syncState={useSyncState(item)}
        photoFiles={usePhotoFiles(report.photos)}
      />
      {!(item && isUnsent(item)) && <ShareReportButton report={report} siteName={siteName} />}
    </Page>
  );
}

export function ReportDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const actions = useOutboxActions();
  const read = useReport(route.params.reportId);
  const { data: report, item, siteName } = read;
  const stages = useStages(report?.projectId).items;
  const canChange = report && item?.intent !== 'delete' && canChangeRecord(session, report.authorId);

  const edit = () => navigation.navigate('ReportEdit', { reportId: report.id });
  const remove = async () => (await actions.remove(report, { siteName, stages })) && navigation.goBack();
  const buttons = (
    <>
      {report && <LogButton size="glove" recordId={report.id} subtitle={siteName} />}
      {canChange && (
        <>
          <IconButton size="glove" icon="create-outline" label={t('report.edit')} onPress={edit} />
          <IconButton
            size="glove"
            icon="trash-outline"
            tone="red"
            label={t('report.delete')}
            onPress={remove}
          />
        </>
      )}
    </>
  );
  return (
    <Screen title={t('report.title')} subtitle={siteName} onBack={navigation.goBack} actions={buttons}>
      <ReadState read={read}>{() => <Report read={read} />}</ReadState>
    </Screen>
  );
}
