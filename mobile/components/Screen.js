/** A page's frame: clear of the system bars and the keyboard, with its title and its back button. */
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { space, target, width } from '@/constants/sizes';
import { IconButton } from './Button';
import { HeaderTitle } from './HeaderTitle';
import { Row, useIsDesk, useIsTextLarge } from './Layout';

/**
 * `narrow` centres a form's header over a narrow Page, and `wide` lets it follow a table to the edges of a desk.
 * Without a `title` or `onBack` there is no header.
 */
export function Screen({ title, subtitle, onBack, actions, fill = 'page', narrow, wide, children }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const isFull = useIsDesk() && wide;
  const usualVariant = onBack ? 'heading' : 'title';
  const frame = { backgroundColor: palette[fill], paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
      {Boolean(title || onBack) && (
        <Row gap="xs" style={[styles.header, !isFull && { maxWidth: narrow ? width.form : width.page }]}>
          {onBack && (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />
          )}
          <HeaderTitle
            title={title}
            subtitle={subtitle}
            variant={isTextLarge ? 'strong' : usualVariant}
            role="heading"
            aria-level={1}
            numberOfLines={2}
          />
          {actions}
        </Row>
      )}
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    width: '100%',
    alignSelf: 'center',
    minHeight: target.normal + space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  back: { marginLeft: -space.md },
});
