import { isDeepStrictEqual } from 'node:util';

function getWriteKey({ action, record }) {
  return action === 'delete' ? `delete ${record.id}` : (record.note ?? record.body);
}

function getVersionKey(row) {
  return getWriteKey({ action: row.deleted_at ? 'delete' : 'update', record: row });
}

/** Counts the writes that were first stored after a write that the user made later. */
function countOutOfOrder(writeIndexes) {
  let maxIndex = -1;
  let outOfOrderCount = 0;
  for (const index of writeIndexes) {
    outOfOrderCount += index < maxIndex ? 1 : 0;
    maxIndex = Math.max(maxIndex, index);
  }
  return outOfOrderCount;
}

/** Counts the records whose final row is missing, unexpected or differs from their last write. */
function countIncorrectRecords(writes, liveRecords) {
  const expectedById = new Map(
    writes.map(({ action, record }) => [record.id, action === 'delete' ? undefined : record]),
  );
  const storedById = new Map(liveRecords.map(({ id, fields }) => [id, fields]));

  function isCorrect(id) {
    const expected = expectedById.get(id);
    const stored = storedById.get(id);
    return isDeepStrictEqual(stored && { ...expected, ...stored }, expected);
  }

  const ids = new Set([...expectedById.keys(), ...storedById.keys()]);
  return [...ids].filter((id) => !isCorrect(id)).length;
}

/** Each write must have produced exactly one row version, in the order of `writes`. */
export function countDefects(writes, { rowVersions, liveRecords }) {
  const indexByKey = new Map(writes.map((write, index) => [getWriteKey(write), index]));
  const storedIndexes = new Set(rowVersions.map((row) => indexByKey.get(getVersionKey(row))));
  storedIndexes.delete(undefined);

  return {
    lost: writes.length - storedIndexes.size,
    duplicated: rowVersions.length - storedIndexes.size,
    outOfOrder: countOutOfOrder(storedIndexes),
    incorrectFinalRecords: countIncorrectRecords(writes, liveRecords),
  };
}
