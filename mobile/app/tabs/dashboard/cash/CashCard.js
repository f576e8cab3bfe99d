/** Money in and out. Each row opens its list, and one that the firm has no use for takes no room. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { Panel } from '@/components/figures/Panel';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { officeScreen } from '../../../office';

const CashSheet = officeScreen('CashSheet');

const OVERDUE = { labelKey: 'cash.overdue', tone: 'red' };
const ROWS = [
  {
    figure: 'unbilled',
    isAlways: true,
    note: { figure: 'overbilled', labelKey: 'cash.overbilled', tone: 'amber' },
  },
  { figure: 'outstanding', isAlways: true, note: { figure: 'overdue', ...OVERDUE } },
  { figure: 'retentionHeld' },
  { figure: 'billsDue', note: { figure: 'billsOverdue', ...OVERDUE } },
  { figure: 'committed' },
];

export function CashCard({ cash, project, asOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState(null);
  const noteOf = (note) =>
    note && toCents(cash[note.figure]) > 0 && t(note.labelKey, { amount: format.amount(cash[note.figure]) });
  const rows = ROWS.filter(({ figure, isAlways }) => isAlways || toCents(cash[figure]) !== 0);

  return (
    <Panel fill="purple" title={t('cash.title')} asOf={asOf}>
      <Stack gap="none">
        {rows.map(({ figure, note }, index) => {
          const [name, noted] = [t(`cash.${figure}`), noteOf(note)];
          const label = [`${name}: ${format.amount(cash[figure])}`, noted].filter(Boolean).join(', ');
          return (
            <LineRow
              key={figure}
              label={label}
              isFirst={index === 0}
              gap="none"
              onPress={() => setOpened(figure)}
            >
              <NameAndFigure name={name} variant="label">
                <Amount value={cash[figure]} align="right" />
              </NameAndFigure>
              {Boolean(noted) && (
                <Text variant="small" tone={note.tone} align="right">
                  {noted}
                </Text>
              )}
            </LineRow>
          );
        })}
      </Stack>
      {opened && <CashSheet figure={opened} project={project} onClose={() => setOpened(null)} />}
    </Panel>
  );
}
