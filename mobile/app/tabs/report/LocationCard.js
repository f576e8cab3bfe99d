/** Where a report was made: the map where the device has one, and always a pin with the coordinates. */
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { radius, target } from '@/constants/sizes';
import { useReportWords } from '@/context/reportWords';
import { PinMap } from '@/services/device/map';
import { LocationLine } from './form/LocationLine';

const MAP_HEIGHT = 180;

export function LocationCard({ report }) {
  const words = useReportWords();
  const { lat, lng } = report;
  if (lat === null || lng === null) {
    return (
      <Card>
        <LocationLine fix={null} />
      </Card>
    );
  }
  return (
    <Card>
      <PinMap lat={lat} lng={lng} style={styles.map} />
      <Row gap="md">
        <View style={styles.pin}>
          <Icon name="location" size="large" tone="red" />
        </View>
        <Stack gap="xs" grow>
          <Text variant="strong" selectable>
            {words.coordinates(report)}
          </Text>
          <LocationLine fix={report} besidePin />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.small },
  pin: {
    width: target.glove,
    height: target.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.page,
  },
});
