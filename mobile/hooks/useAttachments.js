/** An expense form's attachments. Each is uploaded as it is picked; one that is refused costs none of the others. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { pickAttachments } from '@/services/device/attachments';
import { uploadFile } from '@/services/device/upload';
import { showFirstError } from '@/services/firstError';
import { newId } from '@/services/ids';
import { noteUnexpected } from './writes';

export function useAttachments(stored) {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [opened] = useState(stored);
  const [files, setFiles] = useState(stored);
  const [{ refusals, outcome }, setStatus] = useState({ refusals: [] });
  const [isBusy, setBusy] = useState(false);
  const latest = useRef(stored);
  const [underWay] = useState(() => new Set());
  const room = () => LIMITS.attachmentsPerExpense - latest.current.length;

  function keep(next) {
    latest.current = next;
    setFiles(next);
  }

  /** Resolves to the reason why it was not attached, if it was not. The server judges its kind, by content. */
  async function attach({ name, size, ...upload }) {
    if (room() === 0) return t('attachments.tooMany', { name, max: LIMITS.attachmentsPerExpense });
    if (size > LIMITS.fileBytes) return t('attachments.tooLarge', { name });
    try {
      const uploaded = await uploadFile(session, { id: newId(), name, ...upload });
      keep([...latest.current, uploaded]);
    } catch (error) {
      noteUnexpected(error);
      return t('attachments.refused', { name, reason: errorText(error) });
    }
  }

  /** Resolves to whether all that was chosen is attached. */
  async function attachAll({ files: picked, ...pickOutcome }) {
    const reasons = [];
    for (const each of picked) reasons.push(await attach(each));
    const refused = reasons.filter(Boolean);
    setStatus((now) => ({ refusals: [...now.refusals, ...refused], outcome: pickOutcome }));
    const isWhole = refused.length + pickOutcome.unreadable + pickOutcome.overLimit === 0;
    if (!isWhole) showFirstError();
    return isWhole;
  }

  /** A pick is under way only once something is chosen, because a picker may never answer. */
  function add(from) {
    const adding = pickAttachments(from, { limit: room(), onChosen }).then(attachAll);

    async function onChosen() {
      underWay.add(adding);
      setStatus({ refusals: [] });
      setBusy(true);
      await adding;
      underWay.delete(adding);
      setBusy(underWay.size > 0);
    }
  }

  /** Waits for what is being prepared or uploaded, and resolves to whether all of that got attached. */
  async function settled() {
    while (underWay.size > 0) if ((await Promise.all(underWay)).includes(false)) return false;
    return true;
  }

  return {
    files,
    refusals,
    outcome,
    isBusy,
    isChanged: isBusy || files !== opened,
    isFull: files.length >= LIMITS.attachmentsPerExpense,
    add,
    remove: ({ mediaId }) => keep(latest.current.filter((file) => file.mediaId !== mediaId)),
    settled,
    ids: () => latest.current.map(({ mediaId }) => mediaId),
  };
}
