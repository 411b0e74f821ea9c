import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useSelectedNumber } from '../../../hooks/editor/useSelectedNumber';
import { usePageCount } from '../../../hooks/media/usePageCount';
import { Typography } from '../../common/Typography';
import { IconButton } from '../../common/IconButton';
import { FieldRow } from '../fields/FieldRow';
import { NumberBox } from '../fields/NumberBox';
import type { TabProps } from './TabProps';

// Which page of a PDF the element shows. Without the file, there is nothing to choose from.
export function PageRow({ editor, element }: TabProps) {
  const { t } = useTranslation();
  const count = usePageCount(editor.courseId, element.assetId);
  const { value, onChange } = useSelectedNumber(editor, 'docPage');
  if (!count) {
    return null;
  }
  const turnTo = (page: number, mergeKey?: unknown) =>
    onChange(Math.min(page, count), mergeKey);
  return (
    <FieldRow label={t('editor.look.page')}>
      <IconButton
        icon={ChevronLeft}
        label={t('editor.look.previousPage')}
        disabled={value <= 1}
        onPress={() => turnTo(value - 1)}
      />
      <NumberBox
        label={t('editor.look.page')}
        value={value}
        onChange={turnTo}
      />
      <Typography tone="secondary">
        {t('editor.look.ofPages', { pages: count })}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={t('editor.look.nextPage')}
        disabled={value >= count}
        onPress={() => turnTo(value + 1)}
      />
    </FieldRow>
  );
}
