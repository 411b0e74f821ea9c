import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { ASSET_KINDS, type AssetKind } from '../../course/types';
import { useFormats } from '../../hooks/common/useFormats';
import { useShelf, type ShelfEntry } from '../../hooks/media/useShelf';
import type { ShelfItem } from '../../storage/media/shelf';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { Sheet } from '../common/Sheet';
import { StateMessage } from '../common/StateMessage';
import { ShelfDialogs, type ShelfDialog } from './ShelfDialogs';
import { ShelfThumbnail } from './ShelfThumbnail';

interface ShelfPickerProps {
  courseId: string;
  kinds?: readonly AssetKind[];
  onPick(item: ShelfItem): void;
  onClose(): void;
}

interface ShelfRowProps {
  item: ShelfEntry;
  onPick(item: ShelfItem): void;
  onOpen(dialog: ShelfDialog): void;
}

const ROWS_AT_A_TIME = 30;

// The shelf as a list with names, from which to choose, import and delete.
export function ShelfPicker({
  courseId,
  kinds = ASSET_KINDS,
  onPick,
  onClose,
}: ShelfPickerProps) {
  const { t } = useTranslation();
  const { query, entries } = useShelf(courseId);
  const [dialog, setDialog] = useState<ShelfDialog | null>(null);
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const suitable = entries.filter(({ kind }) => kinds.includes(kind));
  const photosOnly = kinds.every(kind => kind === 'image');

  return (
    <>
      <Sheet
        title={t(photosOnly ? 'media.shelf.choosePhoto' : 'media.shelf.title')}
        onClose={onClose}
        footer={
          <Button
            variant="primary"
            icon={Plus}
            label={t('media.import.action')}
            onPress={() => setDialog({ name: 'import', photosOnly })}
          />
        }
      >
        <Loaded query={query}>
          {() => (
            <View style={styles.rows}>
              {suitable.length === 0 && (
                <StateMessage
                  icon={Images}
                  title={t('media.shelf.empty')}
                  message={t(
                    photosOnly
                      ? 'media.shelf.noPhotosHint'
                      : 'media.shelf.emptyHint',
                  )}
                />
              )}
              {suitable.slice(0, rowCount).map(item => (
                <ShelfRow
                  key={item.id}
                  item={item}
                  onPick={onPick}
                  onOpen={setDialog}
                />
              ))}
              {suitable.length > rowCount && (
                <Button
                  variant="link"
                  label={t('media.shelf.showMore')}
                  onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
                />
              )}
            </View>
          )}
        </Loaded>
      </Sheet>
      <ShelfDialogs
        courseId={courseId}
        dialog={dialog}
        onClose={() => setDialog(null)}
      />
    </>
  );
}

function ShelfRow({ item, onPick, onOpen }: ShelfRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const facts = item.faultReason
    ? t(`media.fault.${item.faultReason}`, { detail: item.faultDetail })
    : `${t(`media.kind.${item.kind}`)} · ${formats.bytes(item.bytes)}`;
  const tapActions = {
    local: () => onPick(item),
    failed: () => onOpen({ name: 'failure', item }),
    processing: undefined,
  };
  return (
    <ListRow
      leading={<ShelfThumbnail item={item} />}
      title={item.fileName}
      subtitle={`${t(`media.state.${item.state}`)} · ${facts}`}
      onPress={tapActions[item.status]}
      trailing={
        <IconButton
          bare
          icon={Trash}
          tone="wrong"
          label={t('media.delete.action', { name: item.fileName })}
          onPress={() => onOpen({ name: 'delete', item })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.tight },
});
