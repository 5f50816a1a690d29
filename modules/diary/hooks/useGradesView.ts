import { useStoredText } from '@/common/hooks/useStoredText';
import { STORAGE_KEYS } from '@/common/services/storageKeys';

export const GRADES_VIEWS = ['byDay', 'bySubject'] as const;
type GradesView = (typeof GRADES_VIEWS)[number];

/** Returns the remembered view, which is null until it has been read, and its setter. */
export function useGradesView(): [GradesView | null, (view: GradesView) => void] {
  const [text, saveText] = useStoredText(STORAGE_KEYS.gradesView);
  if (text === undefined) return [null, saveText];
  return [text === 'bySubject' ? 'bySubject' : 'byDay', saveText];
}
