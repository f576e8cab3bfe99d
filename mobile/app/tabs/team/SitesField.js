/** Chooses any of the sites, as chips. Its value is their ids. */
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { Row } from '@/components/Layout';
import { pastelAt } from '@/constants/palette';

export function SitesField({ sites, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field label={t('team.sites')} hint={t('team.sitesHint')} error={error}>
      <Row wrap role="group" aria-label={t('team.sites')}>
        {sites.map(({ id, name }, index) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            fill={pastelAt(index)}
            chosen={value.includes(id)}
            onPress={() =>
              onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
            }
          />
        ))}
      </Row>
    </Field>
  );
}
