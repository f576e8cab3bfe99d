/** A project's daily reports, newest first, with the user's own unsent ones among them. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { officeScreen } from '@/app/office';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { useProjectReports } from '@/hooks/reports/reads';
import { ListedReport } from './ListedReport';

const DiarySheet = officeScreen('DiarySheet');

export function ReportsTab({ project, navigation }) {
  const { t } = useTranslation();
  const read = useProjectReports(project.id);
  const isActive = project.status === 'active';
  const write = () => navigation.popTo('Tabs', { screen: 'Report', params: { projectId: project.id } });
  const [isSharing, setSharing] = useState(false);
  const header = read.items.length > 0 && (
    <Row>
      <Button kind="plain" icon="share-outline" label={t('diary.title')} onPress={() => setSharing(true)} />
    </Row>
  );
  return (
    <>
      <List
        read={read}
        header={header}
        empty={{
          icon: 'clipboard-outline',
          text: t('report.none'),
          actionLabel: isActive && t('report.write'),
          onAction: write,
        }}
        add={isActive && read.items.length > 0 && { label: t('report.write'), onPress: write }}
        renderCard={(report) => (
          <ListedReport
            report={report}
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          />
        )}
      />
      {isSharing && <DiarySheet project={project} onClose={() => setSharing(false)} />}
    </>
  );
}
