import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { AssetKind } from '../../course/types';

export const KIND_ICONS: Record<AssetKind, LucideIcon> = {
  image: ImageIcon,
  video: Video,
  document: FileText,
  model: Box,
};
