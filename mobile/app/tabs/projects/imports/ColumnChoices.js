/** The sheet and the columns that were read, in a line, and the sheet in which the user changes them. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/Card';
import { PickerField } from '@/components/fields/PickerField';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';

const FIRST_ROWS = 30;

/** A column as a spreadsheet letters it: A to Z, then AA. */
const lettersOf = (index) =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

export const columnName = (headings, index) =>
  [lettersOf(index), headings[index]?.title || headings[index]?.sample].filter(Boolean).join(' · ');

export function ColumnChoices({ preview, choices, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { sheets, sheet, headerLine, headings, columns, projects } = preview;
  const [none, all] = [t('imports.none'), t('imports.all')];

  const used = Object.entries(columns).filter(([, index]) => index !== null);
  const inShort = used
    .map(([role, index]) => `${t(`imports.roles.${role}`)}: ${lettersOf(index)}`)
    .join(', ');
  const columnOptions = headings.map(({ sample }, value) => ({
    value,
    label: columnName(headings, value),
    detail: sample,
  }));
  const lines = Array.from({ length: Math.max(FIRST_ROWS, headerLine) }, (_, index) => index + 1);
  return (
    <>
      <RecordCard
        fill="white"
        label={t('imports.layout')}
        title={t('imports.layout')}
        detail={[sheet === 'all' ? all : sheets[sheet], inShort].filter(Boolean).join(' · ')}
        figure={<Icon name="chevron-forward" tone="secondary" />}
        onPress={() => setOpen(true)}
      />
      {projects.length > 1 && (
        <PickerField
          label={t('terms.project')}
          options={[{ value: null, label: all }, ...projects.map((value) => ({ value, label: value }))]}
          value={choices.project ?? null}
          onChange={(project) => onChoose({ project })}
        />
      )}
      {isOpen && (
        <Sheet title={t('imports.layout')} onClose={() => setOpen(false)}>
          {sheets.length > 1 && (
            <PickerField
              label={t('imports.sheet')}
              options={[...sheets.map((label, value) => ({ value, label })), { value: 'all', label: all }]}
              value={sheet}
              onChange={(value) => onChoose({ sheet: value })}
            />
          )}
          <PickerField
            label={t('imports.headerLine')}
            options={[
              { value: 0, label: none },
              ...lines.map((line) => ({ value: line, label: t('imports.row', { line }) })),
            ]}
            value={headerLine}
            onChange={(value) => onChoose({ headerLine: value })}
          />
          {Object.entries(columns).map(([role, index]) => (
            <PickerField
              key={role}
              label={t(`imports.roles.${role}`)}
              options={[{ value: null, label: none }, ...columnOptions]}
              value={index}
              onChange={(value) => onChoose({ columns: { [role]: value } })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
