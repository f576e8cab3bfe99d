/** Hours from the site that cost nothing yet, and the way to price them. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useReportWords } from '@/context/reportWords';

export function UnpricedHours({ hours }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const navigation = useNavigation();
  if (!hours) return null;
  return (
    <Notice kind="warning" text={t('crew.unpriced', words.inHours(hours))}>
      <Button kind="outline" label={t('crew.setRates')} onPress={() => navigation.navigate('CrewList')} />
    </Notice>
  );
}
