/** One thing that the file leaves open. Questions come one at a time, since an answer may settle the next. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CheckField } from '@/components/fields/CheckField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { columnName } from './ColumnChoices';
import { placeOfRow } from './PreviewRows';

const SIGNS = { '.': 'point', ',': 'comma' };

export function Question({ question, preview, onAnswer }) {
  const { t } = useTranslation();
  const [isForAll, setForAll] = useState(false);
  const { id, code, options, line, text } = question;

  function labelOf(option) {
    if (code === 'sheet') return preview.sheets[option] ?? t('imports.all');
    return typeof option === 'number'
      ? columnName(preview.headings, option)
      : t(`imports.answers.${SIGNS[option] ?? option}`);
  }
  return (
    <Notice kind="warning" icon="help-circle" text={t(`imports.questions.${code}`)}>
      {Boolean(text) && <Text variant="strong">{line ? `${placeOfRow(t, question)}: ${text}` : text}</Text>}
      {preview.questions.filter((each) => each.code === code).length > 1 && (
        <CheckField label={t('imports.sameForAll')} value={isForAll} onChange={setForAll} />
      )}
      {options.map((option) => (
        <Button
          key={option}
          kind="outline"
          label={labelOf(option)}
          onPress={() => onAnswer({ [isForAll ? code : id]: option })}
        />
      ))}
    </Notice>
  );
}
