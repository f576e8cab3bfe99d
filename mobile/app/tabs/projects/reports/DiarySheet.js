/** Chooses the days of a site's diary, and shares it. */
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/fields/DateField';
import { SubmitButton } from '@/components/FormSheet';
import { Columns, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSiteDiary } from '@/hooks/diary/useDiary';

export function DiarySheet({ project, onClose }) {
  const { t } = useTranslation();
  const { form, ranges, chosenRange, chooseRange, hasUnsent } = useSiteDiary(project, onClose);
  const share = <SubmitButton form={form} icon="share-outline" label={t('diary.share')} />;
  return (
    <Sheet title={t('diary.title')} subtitle={project.name} footer={share} onClose={onClose}>
      <Text variant="small" tone="secondary">
        {t('diary.hint')}
      </Text>
      <Row wrap role="radiogroup" aria-label={t('diary.period')}>
        {ranges.map((range) => (
          <Chip
            key={range.label}
            label={range.label}
            chosen={range === chosenRange}
            onPress={() => chooseRange(range)}
          />
        ))}
      </Row>
      <Columns>
        <DateField label={t('diary.from')} {...form.field('from')} />
        <DateField label={t('diary.to')} {...form.field('to')} />
      </Columns>
      {hasUnsent && <Notice kind="warning" text={t('diary.unsent')} />}
    </Sheet>
  );
}
