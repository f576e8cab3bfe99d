/** Changing a report, sent or not. The change goes through the outbox, so it needs no signal either. */
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { draftOfEdit, editDraftId } from '@/services/outbox/draft';
import { changesFrom, isGone, isStored } from '@/services/outbox/items';
import { storedFormOf } from '@/services/outbox/views';
import { useProjects } from '../reads';
import { useReportDraft } from './useReportDraft';
import { useStoredDraft } from './useStoredDraft';

export function useEditDraft(report, siteName) {
  return useStoredDraft(
    (drafts) =>
      drafts.find(({ id }) => id === editDraftId(report.id)) ?? draftOfEdit(storedFormOf(report, siteName)),
  );
}

export function useReportEdit({ stored, report, item, onDone }) {
  const outbox = useOutbox();
  const { userId } = useSession();
  const projects = useProjects().items;
  const { base, projectId, isTouched } = stored.draft;
  const { lat, lng, gpsAccuracyM } = base.report;
  const untouched = () => draftOfEdit(base);
  // A report that the server holds stays with its project.
  const canMove = item?.state === 'refused' && (!isStored(item) || isGone(item));

  const form = useReportDraft({
    stored,
    site: projects.find(({ id }) => id === projectId) ?? { id: projectId, name: base.labels.siteName },
    fix: { lat, lng, gpsAccuracyM },
    async save(changed, labels) {
      const changes = changesFrom(base.report, changed);
      if (item?.state === 'refused' || Object.keys(changes).length > 0)
        await outbox.edit(base, changes, labels);
      await stored.replace(untouched());
      onDone();
      return null;
    },
  });

  return {
    ...form,
    sites: canMove ? projects.filter(({ status }) => status === 'active') : [],
    // Only a file that the author uploads counts as the report's photo.
    cannotAddPhotos: report.authorId !== userId,
    convertedCostIds: (report.costs ?? []).filter(({ expenseId }) => expenseId).map(({ id }) => id),
    canDiscard: Boolean(isTouched),
    discard: async () => (await form.discard(untouched())) && onDone(),
  };
}
