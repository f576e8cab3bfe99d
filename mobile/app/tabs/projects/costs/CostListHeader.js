/** Above the cost list: its total and export, the search, and a chip for each filter. `view` comes from useCostList. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COST_CATEGORIES, NO_STAGE } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Columns, Row, Stack, useIsDesk } from '@/components/Layout';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { width } from '@/constants/sizes';
import { useFormat } from '@/context/format';

function FilterChip({ title, allLabel, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={chosen?.label ?? title}
        chosen={Boolean(chosen)}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          options={[{ value: null, label: allLabel }, ...options]}
          title={title}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function CostListHeader({ view, stages, withCategories, besideSearch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { total, isPlaceholderData } = view.read;
  const filter = (name) => ({
    value: view.chosen[name],
    onChange: (value) => view.choose({ [name]: value }),
  });

  const stageOptions = stages?.map(({ id, name }) => ({ value: id, label: name }));
  const noStage = withCategories ? [{ value: NO_STAGE, label: t('terms.noStage') }] : [];
  const categories = COST_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  const months = view.months.map((value) => ({ value, label: format.month(value, { withYear: true }) }));

  const exporter = (
    <Button
      kind="outline"
      icon="share-outline"
      label={t('costs.export')}
      busy={view.isExporting}
      onPress={view.exportCsv}
    />
  );
  const search = (
    <SearchField
      label={withCategories ? t('costs.search') : t('timesheet.search')}
      {...(besideSearch && !isDesk && { placeholder: t('common.search') })}
      {...filter('search')}
    />
  );
  const chips = (
    <>
      {stages && (
        <FilterChip
          title={t('terms.stage')}
          allLabel={t('costs.allStages')}
          options={[...noStage, ...stageOptions]}
          {...filter('stageId')}
        />
      )}
      {withCategories && (
        <FilterChip
          title={t('expense.category')}
          allLabel={t('costs.allCategories')}
          options={categories}
          {...filter('category')}
        />
      )}
      <FilterChip
        title={t('costs.month')}
        allLabel={t('costs.allMonths')}
        options={months}
        {...filter('month')}
      />
    </>
  );

  // A table has the total in its last row.
  if (isDesk) {
    return (
      <Row wrap>
        <Stack grow style={{ minWidth: width.search }}>
          {search}
        </Stack>
        {chips}
        {besideSearch}
        {exporter}
      </Row>
    );
  }
  return (
    <Columns gap="md">
      <Card fill="aqua">
        <Row spread wrap>
          <Text variant="label">{view.isFiltered ? t('costs.filteredTotal') : t('terms.total')}</Text>
          {exporter}
        </Row>
        {total !== undefined && (
          <Amount value={total} variant="figure" tone={isPlaceholderData ? 'secondary' : 'ink'} />
        )}
      </Card>
      <Stack>
        <Row>
          <Stack grow>{search}</Stack>
          {besideSearch}
        </Row>
        <Row wrap>{chips}</Row>
      </Stack>
    </Columns>
  );
}
