import { Replica, type ReplicaChange } from '../replica';
import { memoryStorage } from './memory-storage';

/** A replica on a disk of its own, with the changes that it announced. */
export function memoryReplica(hasAccount = false) {
  const { storage, disk } = memoryStorage();
  const changes: ReplicaChange[] = [];
  const open = () =>
    new Replica({
      ...{ storage, hasAccount: () => hasAccount, now: () => Date.now() },
      onChange: (change) => void changes.push(change),
    });
  return { replica: open(), reopen: open, disk, changes };
}
