import { useEffect, useState } from 'react';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { STORAGE_KEYS } from '@/common/services/storageKeys';

export const GRADES_VIEWS = ['byDay', 'bySubject'] as const;
type GradesView = (typeof GRADES_VIEWS)[number];

/** Returns the remembered view, which is null until it has been read, and its setter. */
export function useGradesView(): [GradesView | null, (view: GradesView) => void] {
  const { keyValueStorage } = useDeviceServices();
  const [view, setView] = useState<GradesView | null>(null);

  useEffect(() => {
    void keyValueStorage
      .getItem(STORAGE_KEYS.gradesView)
      .catch(() => null)
      .then((storedView) => setView(storedView === 'bySubject' ? 'bySubject' : 'byDay'));
  }, [keyValueStorage]);

  function selectView(selectedView: GradesView): void {
    setView(selectedView);
    void keyValueStorage.setItem(STORAGE_KEYS.gradesView, selectedView);
  }

  return [view, selectView];
}
