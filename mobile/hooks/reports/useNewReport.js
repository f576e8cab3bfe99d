/** A new report. Each site has its own draft; the one that was used last is open, and the others wait beside it. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useOutboxItem, useOutboxItems } from '@/context/outbox';
import { today } from '@/services/clock';
import { recordError } from '@/services/crashLog';
import { newId } from '@/services/ids';
import { blankDraft, DRAFT_FORMAT, hasContent, leftAfter } from '@/services/outbox/draft';
import { useReportDraft } from './useReportDraft';
import { useSiteFix } from './useSiteFix';
import { useStoredDrafts } from './useStoredDrafts';

const LAST_SITE = 'last-site';
const LATE_FIX_MS = 120_000;
const STATUS_SHOWN_MS = 10 * 60_000;

const blankFor = (siteId) => ({ ...blankDraft(newId()), lastSiteId: siteId });

/** Where the phone is now says nothing about another day. */
const takesFix = (day) => day === today();

export const useNewDrafts = () =>
  useStoredDrafts((stored) => {
    const drafts = stored.filter(({ id, base }) => id !== LAST_SITE && !base);
    drafts.sort((a, b) => b.changedAt - a.changedAt);
    const lastSite = stored.find(({ id }) => id === LAST_SITE);
    const siteId =
      drafts[0]?.changedAt >= (lastSite?.changedAt ?? 0) ? drafts[0].projectId : lastSite?.projectId;
    const first = drafts.find(({ projectId }) => projectId === siteId) ?? blankFor(siteId);
    return [first, ...drafts.filter((draft) => draft !== first)];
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
    const isRecent = item && Date.now() - Date.parse(item.record.createdAt) < LATE_FIX_MS;
    if (isRecent && item.record.lat === null && takesFix(item.record.date))
      outbox.edit(item, fix).catch((error) => recordError(error, 'outbox'));
  });
  useEffect(() => {
    if (fix) attach();
  }, [fix]);
}

/** Whatever was typed after `report` was read from the draft stays in the form. */
function moveOn({ current, replace }, report) {
  if (current().id !== report.id) return;
  const left = leftAfter(current(), report, newId);
  replace(hasContent(left) ? left : blankFor(report.projectId));
}

/** Clears the drafts that another tab has submitted, or this one just before the app was killed. */
function useQueuedElsewhere(drafts) {
  const items = useOutboxItems();
  const clear = useEffectEvent(() => {
    for (const stored of drafts) {
      const item = items.find(({ id }) => id === stored.current().id);
      if (item) moveOn(stored, { ...item.record, id: item.id });
    }
  });
  useEffect(() => clear(), [items]);
}

export function useNewReport(stored, projects) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const location = useSiteFix();
  const { draft } = stored;
  const sites = projects.filter(({ status }) => status === 'active');
  const site = siteOf(draft, projects, sites);
  const [submitted, setSubmitted] = useState(null);
  useQueuedElsewhere([stored, ...stored.others]);

  function rememberSite(projectId) {
    // Only a convenience, so a full disk is no reason to trouble the user.
    outbox.store.drafts
      .update(LAST_SITE, () => ({ format: DRAFT_FORMAT, id: LAST_SITE, projectId, changedAt: Date.now() }))
      .catch(() => {});
  }

  const form = useReportDraft({
    stored,
    site,
    fixOn: (day) => (takesFix(day) ? location.fix : null),
    // A glove often taps twice.
    whenEmpty: () => (submitted && !stored.current().isTouched ? null : t('report.empty')),
    async save(record, labels) {
      const item = await outbox.submit({ kind: 'report', record, labels });
      moveOn(stored, item.record);
      setSubmitted(record.id);
      rememberSite(record.projectId);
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

  const waiting = stored.others.filter((other) => hasContent(other.draft));

  function turnTo(projectId, other = waiting.find((each) => each.draft.projectId === projectId)) {
    if (other) other.open();
    else stored.add(blankFor(projectId));
    form.clearMessages();
    setSubmitted(null);
    rememberSite(projectId);
  }

  /** Opens a site's own draft, and leaves this one where it is. */
  function openSite(projectId) {
    if (projectId !== site?.id && sites.some(({ id }) => id === projectId)) turnTo(projectId);
  }

  const moveDraft = (projectId) => form.moveTo(sites.find(({ id }) => id === projectId));

  return {
    ...form,
    sites,
    location: { ...location, isForToday: takesFix(form.field('date').value) },
    lastItem: draft.isTouched || lastItem?.intent === 'delete' ? undefined : lastItem,
    otherDrafts: waiting.map((other) => {
      const { id, projectId, siteName, date } = other.draft;
      const name = projects.find((project) => project.id === projectId)?.name ?? siteName;
      return { id, siteName: name, date, open: () => turnTo(projectId, other) };
    }),
    canDiscard: hasContent(draft),
    discard: () => form.discard(blankFor(site?.id)),
    openSite,
    // A draft whose site is gone has nowhere to wait.
    chooseSite: site ? openSite : moveDraft,
    moveDraft: site && hasContent(draft) && sites.some(({ id }) => id !== site.id) ? moveDraft : null,
  };
}
