import { StackActions, useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Course } from '../../course/types';
import { useSaveDraft } from '../../hooks/generate/useSaveDraft';
import { Typography } from '../common/Typography';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Heading } from '../common/Heading';
import { Screen } from '../layout/Screen';
import { DraftLesson } from './DraftLesson';

interface DraftPreviewProps {
  draft: Course;
  onDiscard(): void;
}

// The outline of a generated course. Nothing is stored until Create.
export function DraftPreview({ draft, onDiscard }: DraftPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveDraft(draft);
  const open = () =>
    navigation.dispatch(
      StackActions.replace('CourseDetail', { courseId: draft.id }),
    );
  return (
    <Screen
      title={t('generate.outline')}
      footer={
        <ButtonRow>
          <Button
            label={t('generate.discard')}
            disabled={save.isPending}
            onPress={onDiscard}
          />
          <Button
            variant="primary"
            label={t('generate.create')}
            busy={save.isPending}
            onPress={() => save.mutate(undefined, { onSuccess: open })}
          />
        </ButtonRow>
      }
    >
      <Banner icon={Sparkles} message={t('generate.draftNotice')} />
      <Heading size="display">{draft.title}</Heading>
      <Typography tone="secondary">{draft.description}</Typography>
      {draft.lessons.map((lesson, index) => (
        <DraftLesson
          key={lesson.id}
          courseId={draft.id}
          lesson={lesson}
          number={index + 1}
        />
      ))}
    </Screen>
  );
}
