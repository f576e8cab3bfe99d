/** The frame of the settings pages: the user on dark green, over a white panel. */
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FitText } from '@/components/FitText';
import { Row, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { radius, space, target, width } from '@/constants/sizes';
import { useSession } from '@/context/session';

const AVATAR = target.glove + space.lg;

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

/** `narrow` is for a form. The header scrolls away with the rest, to leave room for large text. */
export function ProfileFrame({ narrow, children }) {
  const { t } = useTranslation();
  const { user, company, role } = useSession();
  const isFocused = useIsFocused();
  const column = [styles.column, { maxWidth: narrow ? width.form : width.page }];

  return (
    <Screen fill="forest">
      {isFocused && <StatusBar style="light" />}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
        <Row gap="lg" style={column}>
          <View aria-hidden style={styles.avatar}>
            <FitText variant="title" role="none" tone="forest" align="center">
              {initialsOf(user.displayName)}
            </FitText>
          </View>
          <Stack gap="none" grow>
            <Text variant="title" tone="onDark" numberOfLines={3}>
              {user.displayName}
            </Text>
            <Text variant="small" tone="onDark">
              {`${t(`roles.${role}`)} · ${company.name}`}
            </Text>
            <Text variant="small" tone="onDark">
              {user.email}
            </Text>
          </Stack>
        </Row>
        <View style={[styles.fill, styles.panel]}>
          <Stack gap="xl" style={column}>
            {children}
          </Stack>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  avatar: {
    width: AVATAR,
    height: AVATAR,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.onDark,
    backgroundColor: palette.yellow,
  },
  panel: {
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
});
