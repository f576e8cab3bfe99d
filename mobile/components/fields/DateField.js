/** A calendar day, as `YYYY-MM-DD`. `optional` adds a button that clears it. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { IconButton } from '../Button';
import { Row, Stack } from '../Layout';
import { DayPicker } from './DayPicker';
import { Field } from './Field';

export function DateField({ hint, optional, min = LIMITS.firstDay, max = LIMITS.lastDay, ...props }) {
  const { t } = useTranslation();
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <Row gap="xs" align="flex-start">
        <Stack grow>
          <DayPicker min={min} max={max} placeholder={t('common.choose')} {...props} />
        </Stack>
        {Boolean(optional && props.value) && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('common.clear')}
            onPress={() => props.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
