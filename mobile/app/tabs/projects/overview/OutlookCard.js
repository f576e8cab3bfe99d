/** The one answer to where a job will end: the outlook with its reasons and the pace beside it, or an ended job's result. */
import { useTranslation } from 'react-i18next';
import { outlookOddities, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { Explanation } from './Explanation';
import { Pace } from './Pace';
import { Remark } from './Remark';

const WORDS = {
  outlook: {
    titleKey: 'outlook.title',
    profitKey: 'outlook.profit',
    marginKey: 'outlook.margin',
    costKey: 'outlook.finalCost',
  },
  result: {
    titleKey: 'outlook.result',
    profitKey: 'outlook.resultProfit',
    marginKey: 'outlook.resultMargin',
    costKey: 'outlook.resultCost',
  },
};

function fillOf(outlook) {
  if (!outlook) return 'grey';
  if (toCents(outlook.profit) < 0) return 'red';
  return outlook.headingOverBudget ? 'orange' : 'green';
}

function Figures({ outlook, words }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { profit, marginPct, projectedCost, low, high } = outlook;
  return (
    <>
      <Stack gap="none">
        <Text variant="small" tone="secondary">
          {t(words.profitKey)}
        </Text>
        <Amount value={profit} variant="figure" profit />
      </Stack>
      {marginPct !== null && <Fact label={t(words.marginKey)}>{format.percent(marginPct)}</Fact>}
      <Stack gap="none">
        <Fact label={t(words.costKey)}>
          <Amount value={projectedCost} />
        </Fact>
        {low !== high && (
          <Text variant="caption" tone="secondary">
            {t('outlook.range', { low: format.amount(low), high: format.amount(high) })}
          </Text>
        )}
      </Stack>
    </>
  );
}

/** `overview` is the server's, as it comes. A sentence about a stage calls `onOpenStage(id)`. */
export function OutlookCard({ overview, onOpenStage }) {
  const { t } = useTranslation();
  const { outlook } = overview;
  const words = WORDS[outlook?.isResult ? 'result' : 'outlook'];
  const oddities = outlook ? outlookOddities(overview) : [];
  return (
    <Card fill={fillOf(outlook)} testID="outlook">
      <Text variant="heading">{t(words.titleKey)}</Text>
      {outlook ? (
        <Figures outlook={outlook} words={words} />
      ) : (
        <Text variant="small">{t('outlook.needsBudget')}</Text>
      )}
      {oddities.map((cause) => (
        <Remark key={cause} mark="doubt" text={t(`outlook.odd.${cause}`)} />
      ))}
      {outlook && <Explanation outlook={outlook} onOpenStage={onOpenStage} />}
      {!outlook?.isResult && <Pace overview={overview} told={oddities} />}
      {outlook?.isResult === false && (
        <Text variant="caption" tone="secondary">
          {t('outlook.method')}
        </Text>
      )}
    </Card>
  );
}
