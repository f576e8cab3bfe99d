/** The report form on a report that exists. Going back asks about unsaved changes. */
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canChangeRecord } from '#rules';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, Loading, ReadState } from '@/components/States';
import { useReportWords } from '@/context/reportWords';
import { useSession } from '@/context/session';
import { useReport } from '@/hooks/reports/reads';
import { useEditDraft, useReportEdit } from '@/hooks/reports/useReportEdit';
import { ReportForm } from './form/ReportForm';

function EditForm(props) {
  const { t } = useTranslation();
  const words = useReportWords();
  const form = useReportEdit(props);
  const { item } = props;
  const refusal = item?.state === 'refused' && (
    <Notice kind="error" text={words.news({ item, notices: [] })[0]} />
  );
  const header = (
    <>
      {refusal}
      {form.isRestored && <Notice text={t('report.editRestored')} />}
    </>
  );
  return (
    <ReportForm
      form={form}
      header={header}
      submitLabel={t('common.save')}
      inset={useSafeAreaInsets().bottom}
    />
  );
}

function WithDraft(props) {
  const stored = useEditDraft(props.report, props.siteName);
  return stored ? <EditForm stored={stored} {...props} /> : <Loading />;
}

export function ReportEditScreen({ route, navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const read = useReport(route.params.reportId);
  return (
    <Screen title={t('report.edit')} onBack={navigation.goBack}>
      <ReadState read={read}>
        {(report) =>
          canChangeRecord(session, report.authorId) ? (
            <WithDraft report={report} item={read.item} siteName={read.siteName} />
          ) : (
            <EmptyState icon="lock-closed-outline" text={t('costs.lockedByAuthor')} />
          )
        }
      </ReadState>
    </Screen>
  );
}
