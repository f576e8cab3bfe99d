/** The site that a report is for, named large so that nobody reports on the wrong one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { useRedField } from '@/components/FormScroller';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/sizes';

export function SitePicker({ site, sites, onChoose, onClose }) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('report.chooseSite')}
      options={sites.map(({ id, name, siteAddress }) => ({ value: id, label: name, detail: siteAddress }))}
      value={site?.id}
      onChange={onChoose}
      onClose={onClose}
    />
  );
}

/** With other `sites` to choose from, the name is a button. `children` stay outside it, for screen readers. */
export function SiteCard({ site, sites, onChoose, error, children }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const view = useRedField(Boolean(error));
  const name = site?.name ?? t('report.chooseSite');
  const canChoose = sites.some(({ id }) => id !== site?.id);
  const asButton = canChoose && {
    label: t('report.changeSite', { name }),
    onPress: () => setChoosing(true),
    style: styles.button,
  };
  const Heading = canChoose ? Touchable : View;
  return (
    <>
      <Card ref={view} fill="aqua">
        <Heading {...asButton}>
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
        </Heading>
        {children}
      </Card>
      {Boolean(error) && (
        <Text variant="small" tone="red" role="alert">
          {error}
        </Text>
      )}
      {isChoosing && (
        <SitePicker site={site} sites={sites} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

// The button reaches the card's edges.
const styles = StyleSheet.create({ button: { margin: -space.lg, padding: space.lg } });
