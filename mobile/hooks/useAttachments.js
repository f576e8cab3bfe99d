/** A form's attachments. One that is refused costs none of the others. */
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

/** Each is uploaded as it is picked. With the outbox's `deviceFiles`, it waits to go with its record instead. */
export function useAttachments(stored, deviceFiles) {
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
      const id = newId();
      const attached = deviceFiles
        ? { mediaId: id, fileName: name, contentType: upload.mimeType ?? '', picked: upload.file }
        : await uploadFile(session, { id, name, ...upload });
      keep([...latest.current, attached]);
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

  /** Moves what was picked to lasting storage, and resolves to the outbox's description of every file. */
  async function keepOnDevice() {
    for (const { mediaId: id, picked } of latest.current.filter((file) => file.picked && !file.isKept)) {
      await deviceFiles.keep({ id, file: picked });
      const moved = { picked: await deviceFiles.open(id), isKept: true };
      keep(latest.current.map((file) => (file.mediaId === id ? { ...file, ...moved } : file)));
    }
    return latest.current.map((file) => ({
      id: file.mediaId,
      name: file.fileName,
      mimeType: file.contentType,
    }));
  }

  return {
    files,
    keepOnDevice,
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
