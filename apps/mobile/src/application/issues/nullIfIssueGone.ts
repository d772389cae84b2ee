import { meansIssueIsGone } from '../../domain/problems';

/** Null where the issue was deleted or hidden from the user. */
export async function nullIfIssueGone<Value>(read: Promise<Value>): Promise<Value | null> {
  try {
    return await read;
  } catch (error) {
    if (meansIssueIsGone(error)) return null;
    throw error;
  }
}
