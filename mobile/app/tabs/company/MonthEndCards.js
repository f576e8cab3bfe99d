/** Month end's cards: a project's standing, or that of all, and a person's hours, or those of all. */
import { useTranslation } from 'react-i18next';
import { MONTH_END_FIGURES } from '#rules';
import { Amount } from '@/components/Amount';
import { Fact, RecordCard } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { centsOf, useFormat } from '@/context/format';

/** A project is unbilled or overbilled, and only the total can be both. */
function figuresShown({ unbilled, overbilled }) {
  const isHidden = {
    overbilled: !centsOf(overbilled),
    unbilled: !centsOf(unbilled) && centsOf(overbilled) > 0,
  };
  return MONTH_END_FIGURES.filter((figure) => !isHidden[figure]);
}

export function StandingCard({ figures, ...props }) {
  const { t } = useTranslation();
  return (
    <RecordCard {...props}>
      <Stack gap="xs">
        {figuresShown(figures).map((figure) => (
          <Fact key={figure} label={t(`terms.${figure}`)}>
            <Amount value={figures[figure]} />
          </Fact>
        ))}
      </Stack>
    </RecordCard>
  );
}

export function HoursCard({ labour: { hours, unpricedHours, cost }, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard
      detail={t('crew.hours', { hours: format.number(hours) })}
      figure={<Amount value={cost} />}
      {...props}
    >
      {unpricedHours > 0 && (
        <Text variant="small" tone="amber">
          {t('monthEnd.ofThemUnpriced', { hours: format.number(unpricedHours) })}
        </Text>
      )}
    </RecordCard>
  );
}
