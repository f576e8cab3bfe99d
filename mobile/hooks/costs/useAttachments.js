/** An expense form's attachments. Each is uploaded as it is picked; one that is refused costs none of the others. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { pickAttachments } from '@/services/device/attachments';
import { uploadFile } from '@/services/device/upload';
import { newId } from '@/services/ids';
import { noteUnexpected } from '../writes';

export function useAttachments(stored) {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [opened] = useState(stored);
  const [files, setFiles] = useState(stored);
  const [{ refusals, outcome, isBusy }, setStatus] = useState({ refusals: [] });
  const latest = useRef(stored);
  const adding = useRef(null);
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

  async function attachAll(picked, pickOutcome) {
    setStatus({ refusals: [], isBusy: true });
    const reasons = [];
    for (const each of picked) reasons.push(await attach(each));
    const refused = reasons.filter(Boolean);
    setStatus({ refusals: refused, outcome: pickOutcome });
    return refused.length === 0;
  }

  return {
    files,
    refusals,
    outcome,
    isBusy,
    isChanged: isBusy || files !== opened,
    isFull: files.length >= LIMITS.attachmentsPerExpense,
    async add(from) {
      const { files: picked, ...pickOutcome } = await pickAttachments(from, { limit: room() });
      adding.current = attachAll(picked, pickOutcome).finally(() => (adding.current = null));
    },
    remove: ({ mediaId }) => keep(latest.current.filter((file) => file.mediaId !== mediaId)),
    /** Waits for uploads under way. Resolves to all the ids, or to null if one of those failed meanwhile. */
    settledIds: async () =>
      (await adding.current) === false ? null : latest.current.map(({ mediaId }) => mediaId),
  };
}
