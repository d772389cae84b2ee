import { useCallback, useState } from 'react';

export type SheetState<Subject> = Readonly<{
  /** What the sheet is about. It stays while the sheet fades out. */
  subject: Subject | undefined;
  isOpen: boolean;
  /** A React key that is new for each opening, so that the sheet starts afresh. */
  key: number;
  open: (subject: Subject) => void;
  close: () => void;
}>;

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [state, setState] = useState<Omit<SheetState<Subject>, 'open' | 'close'>>({
    subject: undefined,
    isOpen: false,
    key: 0,
  });
  const open = useCallback(
    (subject: Subject) => setState(({ key }) => ({ subject, isOpen: true, key: key + 1 })),
    []
  );
  const close = useCallback(() => setState((now) => ({ ...now, isOpen: false })), []);
  return { ...state, open, close };
}
