import { createContext } from 'react';
import type { Autosave } from '../../storage/courses/Autosave';
import { useProvided } from '../common/useProvided';

export const AutosaveContext = createContext<Autosave | null>(null);

export function useAutosave(): Autosave {
  return useProvided(AutosaveContext);
}
