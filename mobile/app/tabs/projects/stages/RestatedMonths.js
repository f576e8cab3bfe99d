/** Each past month's production value, before and after a correction of its stage's contract value. */
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';

export function RestatedMonths({ months }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice kind="warning" text={t('stages.restates')}>
      <Stack gap="xs">
        {months.map(({ month, before, after }) => (
          <Fact key={month} label={format.month(month, { style: 'short', withYear: true })}>
            {`${format.cents(before)} → ${format.cents(after)}`}
          </Fact>
        ))}
      </Stack>
    </Notice>
  );
}
