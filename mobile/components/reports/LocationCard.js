/** Where a report was made: a pin on the map where the device has one, and always the coordinates. */
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { radius } from '@/constants/sizes';
import { useReportWords } from '@/context/reportWords';
import { mapAddress, PinMap } from '@/services/device/map';
import { showToast } from '@/services/toast';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { LocationLine } from './LocationLine';

const MAP_HEIGHT = 180;

export function LocationCard({ report }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const { lat, lng } = report;
  if (lat === null || lng === null) {
    return (
      <Card>
        <LocationLine fix={null} />
      </Card>
    );
  }
  const openMap = () =>
    Linking.openURL(mapAddress(report)).catch(() => showToast({ text: t('location.noMapApp') }));
  return (
    <Card>
      <PinMap lat={lat} lng={lng} style={styles.map} />
      <Row spread wrap>
        <Stack gap="xs" style={styles.text}>
          <Text variant="strong" selectable>
            {words.coordinates(report)}
          </Text>
          <LocationLine fix={report} />
        </Stack>
        <Button kind="plain" icon="map-outline" label={t('location.openMap')} onPress={openMap} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.small },
  text: { flexShrink: 1 },
});
