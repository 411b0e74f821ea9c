import FileOutput from 'lucide-react-native/icons/file-output';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/common/useFormats';
import { useCourseExport } from '../../hooks/media/useCourseFiles';
import { totalBytes } from '../../storage/media/folders';
import { ListRow } from '../common/ListRow';
import { ProgressDialog } from '../common/ProgressDialog';

interface ExportFileRowProps {
  courseId: string;
}

// Hands the course to the share sheet, and says beforehand which kind of file it will be.
export function ExportFileRow({ courseId }: ExportFileRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { start, progress, media = [] } = useCourseExport(courseId);
  return (
    <>
      <ListRow
        icon={FileOutput}
        title={t('media.file.export')}
        subtitle={
          media.length > 0
            ? t('media.file.exportPackage', {
                count: media.length,
                size: formats.bytes(totalBytes(media)),
              })
            : t('media.file.exportHint')
        }
        onPress={start}
      />
      {progress !== null && (
        <ProgressDialog title={t('media.file.exporting')} fraction={progress} />
      )}
    </>
  );
}
