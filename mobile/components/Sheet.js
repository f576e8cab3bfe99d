/** The white sheet over a dimmed page: at the bottom of a phone, in the middle of a tablet. Mount it to open it. */
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { radius, space, width } from '@/constants/sizes';
import { IconButton } from './Button';
import { DoubleTapCover } from './DoubleTapCover';
import { FormScroller } from './FormScroller';
import { HeaderTitle } from './HeaderTitle';
import { Row, useIsWide } from './Layout';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';
import { useIsScreenInFront } from './useIsScreenInFront';

/**
 * `actions` stand in the header, and `footer` stays in view. `tall` gives a fixed height to content that scrolls by
 * itself, such as a List. Give as `layoutKey` whatever decides which buttons the sheet has.
 */
export function Sheet({ title, subtitle, onClose, onBack, actions, footer, tall, layoutKey, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!useIsScreenInFront()) return null;
  const place = isWide ? styles.centred : { paddingBottom: bottom };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.dim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.room, { paddingTop: top + space.xl }, isWide && styles.wideRoom]}>
          <View style={[styles.sheet, place, tall && styles.fill]}>
            <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
              {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
              <HeaderTitle title={title} subtitle={subtitle} variant="heading" numberOfLines={3} />
              {actions}
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {tall ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <FormScroller contentContainerStyle={styles.body}>{children}</FormScroller>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
        <ToastHost />
        <DoubleTapCover layoutKey={layoutKey} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dim: { flex: 1, backgroundColor: palette.dim },
  room: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideRoom: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  centred: { maxWidth: width.form, borderRadius: radius.sheet },
  fill: { flex: 1 },
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.md, paddingBottom: space.xs },
  headerWithBack: { paddingLeft: space.md },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
