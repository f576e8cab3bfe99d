/** Every site's reports in one list, newest first. */
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Columns, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useAllReports } from '@/hooks/reports/useAllReports';
import { ListedReport } from '../projects/reports/ListedReport';

export function AllReportsPage({ navigation }) {
  const { t } = useTranslation();
  const { read, chosen, isFiltered, choose, clear } = useAllReports();
  const header = (
    <Columns gap="md">
      <SearchField
        label={t('allReports.search')}
        value={chosen.search}
        onChange={(search) => choose({ search })}
      />
      <Row>
        <Chip
          role="checkbox"
          icon="warning-outline"
          fill="red"
          label={t('allReports.problems')}
          chosen={chosen.onlyProblems}
          onPress={() => choose({ onlyProblems: !chosen.onlyProblems })}
        />
      </Row>
    </Columns>
  );
  const empty = isFiltered
    ? {
        text: t('common.noMatches'),
        actionLabel: t('costs.clearFilters'),
        actionKind: 'outline',
        onAction: clear,
      }
    : { icon: 'clipboard-outline', text: t('allReports.empty') };

  return (
    <Screen title={t('allReports.title')} onBack={navigation.goBack}>
      <List
        read={read}
        header={header}
        empty={empty}
        renderCard={(report) => (
          <ListedReport
            withSite
            report={report}
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          />
        )}
      />
    </Screen>
  );
}
