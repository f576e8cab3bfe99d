/** The frame of the pages before a company's app: a title on yellow over a white card, with the site below. */
import { StyleSheet } from 'react-native';
import { SitePicture } from '@/components/account/SitePicture';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { radius, space, width } from '@/constants/sizes';

/** `below` stands on the yellow, under the card. */
export function YellowPage({ title, intro, onBack, below, plain, children }) {
  return (
    <Screen fill="yellow" narrow onBack={onBack}>
      <Page narrow style={!onBack && styles.noHeader}>
        <Stack gap="xs">
          <Text variant="title">{title}</Text>
          {Boolean(intro) && <Text>{intro}</Text>}
        </Stack>
        <Card fill="white" style={styles.card}>
          {children}
        </Card>
        {below}
        {!plain && <SitePicture style={styles.picture} />}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  noHeader: { paddingTop: space.xxl },
  card: { gap: space.lg, borderWidth: 0, borderRadius: radius.sheet },
  picture: { flexGrow: 1, minHeight: width.form / 4, maxHeight: width.form / 1.5 },
});
