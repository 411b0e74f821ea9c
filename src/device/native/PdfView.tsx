import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../mediaViews';
import { toFileUri } from './fileUris';

export function PdfView({
  path,
  page,
  onPageChange,
  onError,
  style,
}: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: toFileUri(path) }}
      page={page}
      horizontal
      enablePaging
      trustAllCerts={false}
      onPageChanged={shown => onPageChange(shown)}
      onError={() => onError()}
      style={style}
    />
  );
}
