/** The rows as they were understood, and those that were left out, each with its reason. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/Amount';
import { Section } from '@/components/Card';
import { ShortList } from '@/components/figures/ShortList';
import { Row, Stack } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const ROWS_SHOWN = 6;
const SKIPPED_SHOWN = 3;

export const placeOfRow = (t, { sheet, line }) =>
  [sheet, t('imports.row', { line })].filter(Boolean).join(', ');

function Line({ title, facts, amount, isFirst, children }) {
  return (
    <Row align="flex-start" gap="md" style={[styles.line, !isFirst && styles.ruled]}>
      <Stack gap="none" grow>
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="caption" tone="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {children}
      </Stack>
      {amount && <Amount value={amount} />}
    </Row>
  );
}

function UnderstoodRow({ row, isFirst }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = (role) =>
    Boolean(Number(row[role])) && `${t(`imports.roles.${role}`)} ${format.amount(row[role])}`;
  const facts = row.date
    ? [
        format.day(row.date),
        row.invoiceNo,
        t(`categories.${row.category}`),
        row.stageId && row.stage,
        row.amount[0] === '-' && t('expense.refund'),
      ]
    : [
        figure('budget'),
        row.progressPct > 0 && format.percent(row.progressPct),
        figure('spent'),
        figure('billed'),
      ];
  return (
    <Line
      title={row.name || t(`categories.${row.category}`)}
      facts={facts}
      amount={row.amount ?? row.contractValue}
      isFirst={isFirst}
    >
      {row.alreadyThere && <Tag icon="copy-outline" tone="amber" label={t('imports.alreadyThere')} />}
    </Line>
  );
}

export function PreviewRows({ preview }) {
  const { t } = useTranslation();
  const nameOf = (row) => row.name ?? row.text ?? [row.supplier, row.description].filter(Boolean).join(' · ');
  const [rows, skipped] = useMemo(
    () =>
      [preview.rows, preview.skipped].map((list) =>
        list.map((row, id) => ({ ...row, id, name: nameOf(row) })),
      ),
    [preview],
  );
  const skippedTitle = t('imports.skipped', { number: preview.skippedCount });
  return (
    <>
      {rows.length > 0 && (
        <Section title={t('imports.rows')}>
          <ShortList
            title={t('imports.rows')}
            items={rows}
            most={ROWS_SHOWN}
            renderRow={(row, { isFirst }) => <UnderstoodRow row={row} isFirst={isFirst} />}
          />
        </Section>
      )}
      {skipped.length > 0 && (
        <Section title={skippedTitle}>
          <ShortList
            title={skippedTitle}
            items={skipped}
            most={SKIPPED_SHOWN}
            renderRow={(row, { isFirst }) => (
              <Line
                title={row.text}
                facts={[placeOfRow(t, row), t([`imports.reasons.${row.reason}`, 'imports.reasons.chosen'])]}
                isFirst={isFirst}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
});
