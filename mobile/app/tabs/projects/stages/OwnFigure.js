/** A manager's own figure for an open stage, with who gave it and when, or the button that gives one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPECTED_COST_FRESH_DAYS } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { spendingOf } from '@/hooks/projects/spending';
import { doubtAbout, useOwnFigureActions } from '@/hooks/projects/useOwnFigure';
import { OwnFigureSheet } from './OwnFigureSheet';

function GivenFigure({ stage, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { saving, renew, remove } = useOwnFigureActions(stage);
  const doubt = doubtAbout(stage);
  const { spent, committed } = spendingOf(stage);
  const link = (name, label, onPress) => (
    <Button kind="plain" label={label} busy={saving === name} disabled={Boolean(saving)} onPress={onPress} />
  );
  return (
    <RecordCard
      fill={doubt ? 'orange' : 'blue'}
      title={t('ownFigure.title')}
      detail={`${stage.expectedByName} · ${format.day(stage.expectedOn)}`}
      figure={<Amount value={stage.expectedCost} />}
    >
      {doubt && (
        <Text variant="small">
          {t(`ownFigure.${doubt}`, {
            amount: format.cents(spent + committed),
            days: EXPECTED_COST_FRESH_DAYS,
          })}
        </Text>
      )}
      <Row wrap gap="none">
        {doubt === 'old' && link('renew', t('ownFigure.stillHolds'), renew)}
        {link('edit', t('ownFigure.change'), onEdit)}
        {link('remove', t('ownFigure.remove'), remove)}
      </Row>
    </RecordCard>
  );
}

export function OwnFigure({ stage }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <>
      {stage.expectedCost ? (
        <GivenFigure stage={stage} onEdit={edit} />
      ) : (
        <Button kind="plain" label={t('ownFigure.give')} onPress={edit} />
      )}
      {isEditing && <OwnFigureSheet stage={stage} onClose={() => setEditing(false)} />}
    </>
  );
}
