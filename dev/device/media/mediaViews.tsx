import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import type {
  PdfViewProps,
  VideoViewProps,
} from '../../../src/device/mediaViews';
import { FramedPicture } from '../../../src/components/media/FramedPicture';
import { useDevice } from '../../../src/hooks/common/useDevice';
import { usePanZoom } from '../../../src/hooks/media/usePanZoom';
import { paintPage, withPdf } from './pdf';

const PAGE_SIDE = 2048;

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

function useSource<Source>(
  key: unknown[],
  load: () => Promise<Source>,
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

async function drawPage(path: string, page: number) {
  const canvas = await withPdf(path, pdf => paintPage(pdf, page, PAGE_SIDE));
  return { uri: canvas.toDataURL(), aspect: canvas.width / canvas.height };
}

export function BrowserPdfView({ path, page, onError, style }: PdfViewProps) {
  const drawn = useSource([path, page], () => drawPage(path, page), onError);
  const panZoom = usePanZoom(drawn?.aspect ?? 1, 'contain');
  return drawn ? (
    <FramedPicture
      uri={drawn.uri}
      label={`Page ${page}`}
      panZoom={panZoom}
      style={style}
    />
  ) : (
    <View style={style} />
  );
}
