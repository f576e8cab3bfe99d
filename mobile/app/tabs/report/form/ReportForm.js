/** The daily report's fields over a bar that keeps the camera and Submit under the thumb. */
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { CheckField } from '@/components/fields/CheckField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { Columns, Row, Stack } from '@/components/Layout';
import { MediaImage } from '@/components/media/MediaImage';
import { PickOutcome } from '@/components/media/PickOutcome';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { radius, space, target, width } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { today } from '@/services/clock';
import { CostSection } from './CostSection';
import { CrewSection } from './CrewSection';
import { LocationLine } from './LocationLine';
import { PhotoSection } from './PhotoSection';
import { ProgressSection } from './ProgressSection';
import { SiteCard, SitePicker } from './SiteCard';
import { WeatherField } from './WeatherField';

/** The photo section may be out of view, so the newest photo and the count show here too. */
function CameraButton({ photos: { files, isBusy, isFull, add } }) {
  const { t } = useTranslation();
  if (isBusy)
    return <ActivityIndicator color={palette.ink} aria-label={t('photos.adding')} style={styles.camera} />;
  return (
    <>
      {files.length > 0 && (
        <View aria-hidden>
          <MediaImage file={files.at(-1).thumb} style={styles.newest} />
          <Text variant="tag" tone="onDark" style={styles.count}>
            {files.length}
          </Text>
        </View>
      )}
      <IconButton
        icon="camera"
        size="glove"
        label={t('photos.take')}
        disabled={isFull}
        style={styles.camera}
        onPress={() => add('camera')}
      />
    </>
  );
}

function ActionBar({ form, submitLabel, status, inset = 0 }) {
  const { t } = useTranslation();
  const { photos } = form;
  const failure = form.failure ?? (photos.outcome?.notStored && t('report.photoNotStored'));
  return (
    <View style={[styles.bar, { paddingBottom: space.sm + inset }]}>
      <Stack gap="sm" style={styles.actions}>
        {status}
        <PickOutcome outcome={photos.outcome} size="glove" onGallery={photos.addFromGallery} />
        {failure ? (
          <Notice kind="error" text={failure} />
        ) : (
          form.isUnsaved && <Notice kind="warning" text={t('report.draftNotStored')} />
        )}
        <Row>
          {!form.cannotAddPhotos && <CameraButton photos={photos} />}
          <Button
            size="glove"
            label={submitLabel}
            busy={form.isSubmitting}
            style={styles.grow}
            onPress={form.submit}
          />
        </Row>
      </Stack>
    </View>
  );
}

function ReportDate({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = form.field('date');
  if (form.locks?.isPinned) {
    return (
      <Card>
        <Fact label={t('terms.date')}>{format.day(date.value)}</Fact>
        <Text variant="small" tone="secondary">
          {t('report.pinned', { name: form.locks.stageNames[0] })}
        </Text>
      </Card>
    );
  }
  const hasNoFix = form.losesFix || form.location?.isForToday === false;
  return (
    <DateField
      size="glove"
      label={t('terms.date')}
      hint={hasNoFix && t('report.noFixOtherDay')}
      max={today()}
      {...date}
    />
  );
}

/** The site's name opens that site's own draft, so taking this one along has a button of its own. */
function MoveDraft({ form }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Button kind="outline" size="glove" label={t('report.moveToSite')} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <SitePicker
          site={form.site}
          sites={form.sites}
          onChoose={form.moveDraft}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** On a phone these lie below the first screenful, so they are drawn a moment after it. */
function LastFields({ form }) {
  const { t } = useTranslation();
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <WeatherField {...form.field('weather')} />
      <ReportDate form={form} />
      <CostSection form={form} />
      {form.moveDraft && <MoveDraft form={form} />}
      {form.canDiscard && (
        <Button kind="danger" size="glove" label={t('report.discardDraft')} onPress={form.discard} />
      )}
    </>
  );
}

/** `form` comes from useNewReport or useReportEdit. `header` stands above the fields, `status` above Submit. */
export function ReportForm({ form, header, ...bar }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const { site, location } = form;
  const page = useRef(null);
  const shownId = useRef(form.draft.id);
  useEffect(() => {
    if (shownId.current !== form.draft.id) page.current.scrollTo({ y: 0, animated: false });
    shownId.current = form.draft.id;
  }, [form.draft.id]);
  return (
    <>
      <Page ref={page} keyboardDismissMode="on-drag">
        {header}
        <Columns>
          <Stack gap="lg">
            <SiteCard
              site={site}
              sites={form.sites}
              error={form.errorOf('projectId')}
              onChoose={form.chooseSite}
            >
              {location?.isForToday && (
                <LocationLine fix={location.fix} isFinding={location.state === 'finding'} />
              )}
            </SiteCard>
            {location && !location.isForToday && (
              <Notice kind="warning" text={words.notToday(form.field('date').value)} />
            )}
            {site && <ProgressSection key={site.id} form={form} />}
            {site && <CrewSection key={`crew ${form.draft.id}`} form={form} />}
          </Stack>
          <Stack gap="lg">
            <PhotoSection photos={form.photos} canAdd={!form.cannotAddPhotos} />
            <Stack gap="none">
              <TextField
                multiline
                size="glove"
                label={t('report.notes')}
                placeholder={t('report.notesHint')}
                {...form.field('notes')}
              />
              <CheckField
                size="glove"
                label={t('problem.tick')}
                hint={form.draft.problem && t('problem.hint')}
                {...form.field('problem')}
              />
            </Stack>
            <LastFields form={form} />
          </Stack>
        </Columns>
      </Page>
      <ActionBar form={form} {...bar} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  actions: { width: '100%', maxWidth: width.form, alignSelf: 'center', paddingHorizontal: space.lg },
  grow: { flex: 1, paddingHorizontal: space.sm },
  camera: {
    width: target.glove,
    height: target.glove,
    borderRadius: radius.pill,
    backgroundColor: palette.yellow,
  },
  newest: {
    width: target.glove,
    height: target.glove,
    borderRadius: radius.card,
    backgroundColor: palette.track,
  },
  count: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: palette.ink,
  },
});
