/** Today's report: the draft left unfinished, or a blank one for the site that was used last. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useOutboxItem } from '@/context/outbox';
import { recordError } from '@/services/crashLog';
import { confirm } from '@/services/device/confirm';
import { newId } from '@/services/ids';
import { blankDraft, hasContent, leftAfter } from '@/services/outbox/draft';
import { FORMAT } from '@/services/outbox/items';
import { useReportDraft } from './useReportDraft';
import { useSiteFix } from './useSiteFix';
import { useStoredDraft } from './useStoredDraft';

const LAST_SITE = 'last-site';
const LATE_FIX_MS = 120_000;
const STATUS_SHOWN_MS = 10 * 60_000;

export const useNewDraft = () =>
  useStoredDraft((drafts) => {
    const unfinished = drafts.filter(({ id, base }) => id !== LAST_SITE && !base);
    const lastSiteId = drafts.find(({ id }) => id === LAST_SITE)?.projectId;
    return unfinished.sort((a, b) => b.changedAt - a.changedAt)[0] ?? { ...blankDraft(newId()), lastSiteId };
  });

/** A draft stays with its site even if that is no longer offered, and never slips to another one by itself. */
function siteOf(draft, projects, sites) {
  const chosen = projects.find(({ id }) => id === draft.projectId);
  if (draft.projectId && hasContent(draft)) return chosen;
  return sites.find(({ id }) => id === (draft.projectId ?? draft.lastSiteId)) ?? sites[0];
}

/** Submit never waits for the GPS, so a fix that comes just after it is sent on as an edit. */
function useLateFix(item, fix) {
  const outbox = useOutbox();
  const attach = useEffectEvent(() => {
    const isRecent = item && Date.now() - Date.parse(item.report.createdAt) < LATE_FIX_MS;
    if (isRecent && item.report.lat === null)
      outbox.edit(item, fix).catch((error) => recordError(error, 'outbox'));
  });
  useEffect(() => {
    if (fix) attach();
  }, [fix]);
}

export function useNewReport(stored, projects) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const location = useSiteFix();
  const { draft, current, replace } = stored;
  const sites = projects.filter(({ status }) => status === 'active');
  const site = siteOf(draft, projects, sites);
  const [submitted, setSubmitted] = useState(null);

  function rememberSite(projectId) {
    // Only a convenience, so a full disk is no reason to trouble the user.
    outbox.store.drafts
      .update(LAST_SITE, () => ({ format: FORMAT, id: LAST_SITE, projectId }))
      .catch(() => {});
  }

  /** Whatever was typed after `report` was read from the draft stays in the form. */
  function moveOnFrom(report) {
    if (current().id !== report.id) return;
    const left = leftAfter(current(), report, newId);
    replace(hasContent(left) ? left : { ...blankDraft(left.id), lastSiteId: report.projectId });
  }

  const queuedElsewhere = useOutboxItem(draft.id)?.report;
  const onQueuedElsewhere = useEffectEvent(moveOnFrom);
  useEffect(() => {
    if (queuedElsewhere) onQueuedElsewhere(queuedElsewhere);
  }, [queuedElsewhere]);

  const isFresh = !draft.isTouched;
  const form = useReportDraft({
    stored,
    site,
    fix: location.fix,
    async save(report, labels) {
      // A glove often taps twice.
      if (!hasContent(report)) return submitted && !current().isTouched ? null : t('report.empty');
      const item = await outbox.submit(report, labels);
      moveOnFrom(item.report);
      setSubmitted(report.id);
      rememberSite(report.projectId);
      return null;
    },
  });
  const lastItem = useOutboxItem(submitted);
  useLateFix(lastItem, location.fix);

  // Left on screen, yesterday's "synced" would pass for today's.
  useEffect(() => {
    if (!submitted) return undefined;
    const timer = setTimeout(setSubmitted, STATUS_SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [submitted]);

  function chooseSite(projectId) {
    form.chooseSite(projectId);
    rememberSite(projectId);
  }

  return {
    ...form,
    sites,
    location,
    lastItem: isFresh ? lastItem : undefined,
    canDiscard: hasContent(draft),
    discard: () => form.discard({ ...blankDraft(newId()), lastSiteId: site?.id }),
    chooseSite,
    /** For a report asked for from a project's page. A draft for another site moves only if its author says so. */
    async startOn(projectId) {
      const name = sites.find(({ id }) => id === projectId)?.name;
      if (!name || projectId === site?.id) return;
      const question = { title: t('report.moveDraftTitle', { name }), confirmLabel: t('report.moveDraft') };
      if (!hasContent(current()) || (await confirm(question))) chooseSite(projectId);
    },
  };
}
