import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../config/theme';
import { useDevice } from '../../hooks/common/useDevice';
import { Typography } from '../common/Typography';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';

interface PdfPagesProps {
  path: string;
  firstPage: number;
  pageCount: number;
  onError(): void;
}

// A PDF, a page at a time. Swiping turns pages too.
export function PdfPages({ firstPage, pageCount, ...source }: PdfPagesProps) {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const [page, setPage] = useState(Math.min(firstPage, pageCount));
  return (
    <>
      <PdfView
        {...source}
        page={page}
        onPageChange={setPage}
        style={styles.page}
      />
      <Pill style={styles.pager}>
        <IconButton
          bare
          icon={ChevronLeft}
          label={t('media.viewer.previousPage')}
          disabled={page <= 1}
          onPress={() => setPage(page - 1)}
        />
        <Typography weight="medium" aria-live="polite">
          {t('media.viewer.page', { page, pageCount })}
        </Typography>
        <IconButton
          bare
          icon={ChevronRight}
          label={t('media.viewer.nextPage')}
          disabled={page >= pageCount}
          onPress={() => setPage(page + 1)}
        />
      </Pill>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.sheet },
  pager: { alignSelf: 'center', gap: space.tight, margin: space.gap },
});
