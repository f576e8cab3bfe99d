/** Changing a report, sent or not. The change goes through the outbox, so it needs no signal either. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editBetween, localDay } from '#rules';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { caughtUp, draftOfEdit, editDraftId, isChanged } from '@/services/outbox/editDraft';
import { isGone, isStored } from '@/services/outbox/items';
import { storedFormOf } from '@/services/outbox/views';
import { useProjects, useStages } from '../reads';
import { useReportDraft } from './useReportDraft';
import { seenThrough, useStoredDrafts } from './useStoredDrafts';

export function useEditDraft(report, siteName) {
  return useStoredDrafts((drafts) => [
    drafts.find(({ id }) => id === editDraftId(report.id)) ?? draftOfEdit(storedFormOf(report, siteName)),
  ]);
}

/** What the server would no longer let an edit change: lines on finalized stages, and costs booked as expenses. */
function useLocks(report, item) {
  const isOnServer = !item || (isStored(item) && !isGone(item));
  const hasUnsentEdit = item?.original && item.state !== 'synced';
  const { projectId, progress, crew = [], costs = [] } = hasUnsentEdit ? item.original : report;
  const finalized = useStages(projectId).items.filter(({ status }) => isOnServer && status === 'finalized');
  const isOn = (stage) => (line) => line.stageId === stage.id;
  const stages = finalized.filter((stage) => [...progress, ...crew, ...costs].some(isOn(stage)));
  const convertedCostIds = (report.costs ?? []).filter(({ expenseId }) => expenseId).map(({ id }) => id);
  return {
    stageNames: stages.map(({ name }) => name),
    isPinned: stages.length > 0,
    convertedCostIds,
    lineIds: [
      ...convertedCostIds,
      ...stages.flatMap((stage) => [...crew, ...costs].filter(isOn(stage)).map(({ id }) => id)),
    ],
  };
}

/** A position was taken on the day of writing, so it goes when the report is put back to an earlier one. */
function fixFor({ date, createdAt, lat, lng, gpsAccuracyM }, day) {
  return day < date && day < localDay(new Date(createdAt)) ? null : { lat, lng, gpsAccuracyM };
}

export function useReportEdit({ stored: asStored, report, siteName, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { userId } = useSession();
  const projects = useProjects().items;
  const locks = useLocks(report, item);
  const latest = storedFormOf(report, siteName);
  const stored = seenThrough((draft) => caughtUp(draft, latest, locks), asStored);
  const { base, projectId, date } = stored.draft;
  const hasChanges = (draft) => draft.isTouched && isChanged(draft);
  const [wasLeftUnsaved] = useState(hasChanges(stored.draft));
  const sites = projects.filter(({ id, status }) => status === 'active' || id === report.projectId);

  const form = useReportDraft({
    stored,
    site: projects.find(({ id }) => id === projectId) ?? { id: projectId, name: siteName },
    fixOn: (day) => fixFor(base.record, day),
    whenEmpty: () => t('report.emptyEdit'),
    async save(changed, labels, seen) {
      if (item?.state === 'refused' || editBetween(seen.record, changed))
        await outbox.edit(seen, changed, labels);
      await stored.replace(draftOfEdit(latest));
      navigation.goBack();
    },
  });
  const discard = () => form.discard(draftOfEdit(latest));

  // This also holds iOS's swipe. Saving leaves before the next render, so the draft is looked at again.
  usePreventRemove(hasChanges(stored.draft) || form.photos.isBusy, async ({ data }) => {
    await form.photos.settled();
    if (!hasChanges(stored.current()) || (await discard())) navigation.dispatch(data.action);
  });

  return {
    ...form,
    sites: locks.isPinned ? [] : sites,
    chooseSite: (siteId) => form.moveTo(sites.find(({ id }) => id === siteId)),
    locks,
    isRestored: wasLeftUnsaved && hasChanges(stored.draft),
    losesFix: base.record.lat !== null && !fixFor(base.record, date),
    // Only a file that the author uploads counts as the report's photo.
    cannotAddPhotos: report.authorId !== userId,
    canDiscard: hasChanges(stored.draft),
    discard: async () => (await discard()) && navigation.goBack(),
  };
}
