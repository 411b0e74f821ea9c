import { useMemo } from 'react';
import { Video } from 'react-native-video';
import type { VideoViewProps } from '../mediaViews';
import { toFileUri } from './fileUris';

export function VideoView({ path, onError, style }: VideoViewProps) {
  const source = useMemo(() => ({ uri: toFileUri(path) }), [path]);
  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      // Otherwise it changes iOS's audio category under the stage and the captions.
      disableAudioSessionManagement
      onError={() => onError()}
      style={style}
    />
  );
}
