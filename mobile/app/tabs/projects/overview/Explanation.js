/** The outlook's difference from the budget, in sentences that add up to it, and where costs look missing. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { RemarkRow } from './Remark';

const FIRST_MISSING = 3;

export function Explanation({ outlook, onOpenStage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { drivers, missingCosts, budgetDifference, headingOverBudget } = outlook;

  const remark = (key, mark, { stageId, stageName }, amount) => (
    <RemarkRow
      key={`${key} ${stageId}`}
      mark={mark}
      text={t(key, { stage: stageName, amount: format.cents(Math.abs(toCents(amount))) })}
      onPress={stageId ? () => onOpenStage(stageId) : undefined}
    />
  );
  function driverRemark(driver) {
    const way = toCents(driver.difference) > 0 ? 'over' : 'under';
    // "Everything else" needs something before it.
    const reason = driver.reason === 'rest' && drivers.length === 1 ? 'small' : driver.reason;
    return remark(`outlook.drivers.${reason}.${way}`, way, driver, driver.difference);
  }

  return (
    <>
      {budgetDifference !== null && (
        <Fact label={t('outlook.againstBudget')}>
          <Amount value={budgetDifference} signed tone={headingOverBudget ? 'red' : 'ink'} />
        </Fact>
      )}
      {drivers.length > 0 && <Stack gap="none">{drivers.map(driverRemark)}</Stack>}
      {missingCosts.length > 0 && (
        <>
          <Text variant="label">{t('outlook.missingTitle')}</Text>
          <Stack gap="none">
            {missingCosts
              .slice(0, showsAll ? undefined : FIRST_MISSING)
              .map((stage) => remark('outlook.missing', 'doubt', stage, stage.amount))}
          </Stack>
        </>
      )}
      {!showsAll && missingCosts.length > FIRST_MISSING && (
        <Button
          kind="plain"
          label={t('outlook.showAll', { total: missingCosts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
