import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { createRecordedAt } from '../../utils/deviceTime';
import { useOutbox } from './useOutbox';

/**
 * Writes records of `recordType` through the outbox. `saveRecord(fields, existingRecord?)` adds
 * the id, the author and `recordedAt`, and resolves with the record once it is on disk.
 */
export function useRecordActions(recordType) {
  const { crypto } = useServices();
  const { user } = useSession();
  const { enqueueItem } = useOutbox();

  async function saveRecord(fields, existingRecord) {
    const record = {
      ...fields,
      id: existingRecord?.id ?? crypto.createUuid(),
      createdBy: user.id,
      authorName: user.name,
      recordedAt: createRecordedAt(existingRecord?.recordedAt),
    };
    await enqueueItem({ recordType, action: existingRecord ? 'update' : 'create', record });
    return record;
  }

  async function deleteRecord(record) {
    await enqueueItem({ recordType, action: 'delete', record });
  }

  return { saveRecord, deleteRecord };
}
