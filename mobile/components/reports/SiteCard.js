/** The site that a report is for, named large so that nobody reports on the wrong one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { PickerSheet } from '../PickerSheet';
import { Text } from '../Text';

/** With other `sites` to choose from, the card is a button. */
export function SiteCard({ site, sites, onChoose, error, children }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const name = site?.name ?? t('report.chooseSite');
  const canChoose = sites.some(({ id }) => id !== site?.id);
  const asButton = canChoose && { label: t('report.changeSite', { name }), onPress: () => setChoosing(true) };
  return (
    <>
      <Card fill="aqua" {...asButton}>
        <Row>
          <Stack gap="none" grow>
            <Text variant="title" aria-level={2} numberOfLines={3}>
              {name}
            </Text>
            {Boolean(site?.siteAddress) && (
              <Text variant="small" numberOfLines={2}>
                {site.siteAddress}
              </Text>
            )}
          </Stack>
          {canChoose && <Icon name="chevron-down-circle" size="large" />}
        </Row>
        {children}
      </Card>
      {Boolean(error) && (
        <Text variant="small" tone="red" role="alert">
          {error}
        </Text>
      )}
      {isChoosing && (
        <PickerSheet
          title={t('report.chooseSite')}
          options={sites.map(({ id, name: label, siteAddress }) => ({
            value: id,
            label,
            detail: siteAddress,
          }))}
          value={site?.id}
          onChange={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
