/** What was made of the source: its questions or its sum, what the import still needs, the columns, and the rows. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { ChipsField } from '@/components/fields/ChipsField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ColumnChoices } from './ColumnChoices';
import { ImportOptions } from './ImportOptions';
import { PreviewRows } from './PreviewRows';
import { Question } from './Question';

const LEVELS = ['chapters', 'lines'];
const DATE_ORDERS = ['dmy', 'mdy'];

function Sums({ total, statedTotal }) {
  const { t } = useTranslation();
  const difference = statedTotal ? toCents(total) - toCents(statedTotal) : 0;
  return (
    <Card fill={difference ? 'orange' : 'aqua'}>
      <Text variant="label">{t('imports.ourSum')}</Text>
      <Amount value={total} variant="figure" />
      {statedTotal && (
        <Fact label={t('imports.statedTotal')}>
          <Amount value={statedTotal} />
        </Fact>
      )}
      {difference !== 0 && (
        <Fact label={t('imports.difference')}>
          <Amount signed cents={difference} />
        </Fact>
      )}
    </Card>
  );
}

export function Preview({ kind, project, draft }) {
  const { t } = useTranslation();
  const { preview, reader, copy } = draft;
  const { total, questions, level, dateOrder } = preview;
  const [question] = questions;
  return (
    <>
      {question ? (
        <Question key={question.id} question={question} preview={preview} onAnswer={reader.choose} />
      ) : (
        <Sums {...preview} />
      )}
      {preview.warnings.map((warning) => (
        <Notice
          key={warning.code}
          kind="warning"
          text={t(`imports.warnings.${warning.code}`, { replace: warning })}
        />
      ))}
      {level && (
        <ChipsField
          label={t('imports.level')}
          options={LEVELS.map((value) => ({ value, label: t(`imports.levels.${value}`) }))}
          value={level}
          onChange={(value) => reader.choose({ level: value })}
        />
      )}
      {dateOrder && (
        <ChipsField
          label={t('imports.questions.dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.answers.${value}`) }))}
          value={dateOrder}
          onChange={(value) => reader.choose({ dateOrder: value })}
        />
      )}
      {total && <ImportOptions kind={kind} project={project} draft={draft} />}
      {!copy && <ColumnChoices preview={preview} choices={reader.choices} onChoose={reader.choose} />}
      <PreviewRows preview={preview} />
    </>
  );
}
