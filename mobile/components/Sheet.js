/** The white sheet: at the bottom of a phone, in the middle of a tablet, or beside a desk's list. Mount it to open it. */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { radius, space, width } from '@/constants/sizes';
import { IconButton } from './Button';
import { DoubleTapCover } from './DoubleTapCover';
import { FormScroller } from './FormScroller';
import { HeaderTitle } from './HeaderTitle';
import { Row, useIsDesk, useIsWide } from './Layout';
import { OnEnter } from './OnEnter';
import { Overlay } from './Overlay';
import { useTableTop } from './Split';
import { ToastHost } from './ToastHost';
import { useIsScreenInFront } from './useIsScreenInFront';

/**
 * `actions` stand in the header, and `footer` stays in view. `tall` gives a fixed height to content that scrolls by
 * itself, such as a List. Give as `layoutKey` whatever decides which buttons the sheet has. A record that is only
 * read may stand `beside` its list, in a Split. `onEnter` answers the Enter key in any of the sheet's fields.
 */
export function Sheet({ beside, layoutKey, ...props }) {
  const isDesk = useIsDesk();
  // It stays where it opened: moving it as a tablet is turned would close a form that is open above it.
  const [Place] = useState(() => (beside && isDesk ? BesideList : OverPage));
  if (!useIsScreenInFront()) return null;
  return (
    <Place {...props} cover={<DoubleTapCover layoutKey={layoutKey} />}>
      <Content {...props} />
    </Place>
  );
}

function Content({ title, subtitle, onClose, onBack, onEnter, actions, footer, tall, children }) {
  const { t } = useTranslation();
  return (
    <OnEnter value={onEnter}>
      <Row
        gap="xs"
        style={[styles.header, onBack && styles.headerWithBack, subtitle && styles.headerOfTwoLines]}
      >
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
    </OnEnter>
  );
}

function OverPage({ title, onClose, tall, cover, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const place = isWide ? styles.centred : { paddingBottom: bottom };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.dim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.room, { paddingTop: top + space.xl }, isWide && styles.wideRoom]}>
          <View style={[styles.sheet, place, tall && styles.fill]}>{children}</View>
        </View>
        <ToastHost />
        {cover}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** The list stays in use. The keyboard comes here, and goes back to its row on Escape. */
function BesideList({ title, onClose, cover, children }) {
  const { bottom } = useSafeAreaInsets();
  const panel = useRef(null);
  const [top] = useTableTop();
  const place = useIsDesk() && [styles.beside, { top }];

  useEffect(() => {
    const row = globalThis.document?.activeElement;
    panel.current.focus();
    return () => {
      if (row && document.activeElement === document.body) row.focus();
    };
  }, []);

  function closeOnEscape({ key, target }) {
    // The keys of a sheet above this one come by here too.
    if (key === 'Escape' && panel.current.contains(target)) onClose();
  }

  return (
    <View
      ref={panel}
      role="dialog"
      aria-label={title}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.panel, place, { paddingBottom: bottom }]}
      onKeyDown={closeOnEscape}
    >
      {children}
      {cover}
    </View>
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
  panel: { backgroundColor: palette.page, outlineStyle: 'solid', outlineWidth: 0 },
  beside: {
    left: 'auto',
    width: width.record,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderColor: palette.hairline,
  },
  fill: { flex: 1 },
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.md, paddingBottom: space.xs },
  headerWithBack: { paddingLeft: space.md },
  headerOfTwoLines: { paddingBottom: space.md },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
