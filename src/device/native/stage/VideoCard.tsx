import { ViroVideo } from '@reactvision/react-viro';
import { useEffect, useRef, useState } from 'react';
import type { Vec3 } from '../../../scene/types';
import { Card } from './Card';

interface VideoCardProps {
  uri: string;
  posterUri: string;
  isPlaying: boolean;
  size: Vec3;
}

/** Android loses a play that comes straight after a pause. */
const PLAY_DELAY_MS = 150;

/** A poster, which takes one of the phone's few video decoders only once it is played. */
export function VideoCard({ uri, posterUri, isPlaying, size }: VideoCardProps) {
  const [paused, setPaused] = useState(true);
  // Viro cannot seek on Android, so each showing from the start is a new player.
  const [showing, setShowing] = useState(0);
  const needsPlayer = useRef(true);

  useEffect(() => {
    if (!isPlaying) {
      setPaused(true);
      return;
    }
    const timer = setTimeout(() => {
      if (needsPlayer.current) {
        needsPlayer.current = false;
        setShowing(count => count + 1);
      }
      setPaused(false);
    }, PLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying]);

  const player = (
    <ViroVideo
      key={showing}
      source={{ uri }}
      width={size[0]}
      height={size[1]}
      paused={paused}
      onFinish={() => (needsPlayer.current = true)}
    />
  );
  return <Card uri={posterUri} size={size} front={showing ? player : null} />;
}
