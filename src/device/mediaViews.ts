import type { StyleProp, ViewStyle } from 'react-native';

interface MediaViewProps {
  path: string;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** A flat video with the system's controls for playing and scrubbing. */
export type VideoViewProps = MediaViewProps;

export interface PdfViewProps extends MediaViewProps {
  /** Counted from 1. */
  page: number;
  onPageChange(page: number): void;
}
