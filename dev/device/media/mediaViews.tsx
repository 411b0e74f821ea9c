import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import type {
  PdfViewProps,
  VideoViewProps,
} from '../../../src/device/mediaViews';
import { useDevice } from '../../../src/hooks/common/useDevice';
import { paintPage, withPdf } from './pdf';

const PAGE_SIDE = 2048;

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

function useSource(
  key: unknown[],
  load: () => Promise<string>,
  onError: () => void,
) {
  const { data, isError } = useQuery({
    queryKey: ['mediaView', ...key],
    queryFn: load,
    gcTime: 0,
  });
  useEffect(() => {
    if (isError) {
      onError();
    }
  }, [isError, onError]);
  return data;
}

export function BrowserVideoView({ path, onError, style }: VideoViewProps) {
  const { files } = useDevice();
  const src = useSource([path], () => files.uri(path), onError);
  return (
    <View style={style}>
      <video
        src={src}
        controls
        autoPlay
        playsInline
        onError={onError}
        style={FILL}
      />
    </View>
  );
}

export function BrowserPdfView({ path, page, onError, style }: PdfViewProps) {
  const src = useSource(
    [path, page],
    () =>
      withPdf(path, async pdf =>
        (await paintPage(pdf, page, PAGE_SIDE)).toDataURL(),
      ),
    onError,
  );
  return (
    <View style={style}>
      <img src={src} alt="" style={FILL} />
    </View>
  );
}
