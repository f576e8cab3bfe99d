/** Shares one report as a page of the site diary. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useReportDiary } from '@/hooks/diary/useDiary';

export function ShareReportButton({ report, siteName }) {
  const { t } = useTranslation();
  const { share, isBusy } = useReportDiary(report, siteName);
  return (
    <Row>
      <Button
        kind="outline"
        size="glove"
        icon="share-outline"
        label={t('diary.share')}
        busy={isBusy}
        onPress={share}
      />
    </Row>
  );
}
