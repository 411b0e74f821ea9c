import Plus from 'lucide-react-native/icons/plus';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  colors,
  sizes,
  space,
  textColors,
  type Tone,
} from '../../config/theme';
import { useShelf, type ShelfEntry } from '../../hooks/media/useShelf';
import type { ShelfItem } from '../../storage/media/shelf';
import { Typography } from '../common/Typography';
import { Touchable } from '../common/Touchable';
import { ShelfDialogs, type ShelfDialog } from './ShelfDialogs';
import { ShelfPicker } from './ShelfPicker';
import { ShelfThumbnail, TILE_FACE } from './ShelfThumbnail';

interface ShelfProps {
  courseId: string;
  onPlace(item: ShelfItem): void;
}

interface TileProps {
  caption: string;
  /** What a screen reader says, where the caption is not enough. */
  label?: string;
  tone?: Tone;
  onPress(): void;
  onLongPress?(): void;
  children: ReactNode;
}

const STATE_TONES: Record<ShelfEntry['state'], Tone> = {
  processing: 'accent',
  local: 'secondary',
  uploaded: 'right',
  failed: 'wrong',
};

// The course's imported media, in a strip under the editor's tools. A tap places an item.
export const Shelf = memo(function ({ courseId, onPlace }: ShelfProps) {
  const { t } = useTranslation();
  const { entries } = useShelf(courseId);
  const [dialog, setDialog] = useState<ShelfDialog | null>(null);
  const [isManaging, setManaging] = useState(false);
  const tapActions = {
    local: onPlace,
    failed: (item: ShelfItem) => setDialog({ name: 'failure', item }),
    processing: () => setManaging(true),
  };

  return (
    <View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        role="group"
        aria-label={t('media.shelf.title')}
        data={entries}
        windowSize={5}
        contentContainerStyle={styles.tiles}
        ListHeaderComponent={
          <Tile
            caption={t('media.import.action')}
            onPress={() => setDialog({ name: 'import' })}
          >
            <View style={[TILE_FACE, styles.dashed]}>
              <Plus size={sizes.icon} color={textColors.primary} />
            </View>
          </Tile>
        }
        renderItem={({ item }) => (
          <Tile
            caption={t(`media.state.${item.state}`)}
            label={`${item.fileName}, ${t(`media.state.${item.state}`)}`}
            tone={STATE_TONES[item.state]}
            onPress={() => tapActions[item.status](item)}
            onLongPress={() => setDialog({ name: 'delete', item })}
          >
            <ShelfThumbnail item={item} />
          </Tile>
        )}
        ListFooterComponent={
          entries.length > 0 ? (
            <Tile
              caption={t('media.shelf.manage')}
              onPress={() => setManaging(true)}
            >
              <View style={[TILE_FACE, styles.dashed]}>
                <LayoutList size={sizes.icon} color={textColors.primary} />
              </View>
            </Tile>
          ) : null
        }
        ListEmptyComponent={
          <Typography size="small" tone="faint" style={styles.hint}>
            {t('media.shelf.emptyHint')}
          </Typography>
        }
      />
      <ShelfDialogs
        courseId={courseId}
        dialog={dialog}
        onClose={() => setDialog(null)}
      />
      {isManaging && (
        <ShelfPicker
          courseId={courseId}
          onPick={item => {
            setManaging(false);
            onPlace(item);
          }}
          onClose={() => setManaging(false)}
        />
      )}
    </View>
  );
});

function Tile({ caption, label, tone, children, ...presses }: TileProps) {
  return (
    <Touchable {...presses} aria-label={label} style={styles.tile}>
      {children}
      <Typography size="caption" weight="medium" tone={tone}>
        {caption}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.tight },
  tile: { alignItems: 'center', gap: space.hair },
  dashed: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  hint: { maxWidth: 236, paddingTop: space.gap, paddingLeft: space.hair },
});
