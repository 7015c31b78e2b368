import { toDatabaseError } from '../database/DatabaseError';

/** Returns the user's words for a failed write. A command is one transaction, so a failure changes nothing. */
export function describeWriteFailure(error: unknown): { title: string; message: string } {
  if (toDatabaseError(error).kind === 'disk_full') {
    return {
      title: 'Your phone is out of space',
      message: 'This change wasn’t saved. Your records are safe. Free up some storage, then try again.',
    };
  }
  return { title: 'Couldn’t save', message: 'This change wasn’t saved, and your records are as they were. Try again.' };
}
