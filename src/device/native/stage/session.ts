import { createContext, useContext, type Ref } from 'react';
import type { StageProbe, StageViewProps } from '../../stageRenderer';

/** What lasts as long as one navigator. Viro captures a scene's props once, but context reaches it. */
export interface Session extends Pick<StageViewProps, 'scene' | 'onTracking'> {
  arProbe: Ref<StageProbe>;
  /** The materials registered for this navigator. Each settles once it can be used. */
  materials: Map<string, Promise<void>>;
}

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useContext(SessionContext) as Session;
