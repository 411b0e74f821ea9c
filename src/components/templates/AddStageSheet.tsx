import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pointer from 'lucide-react-native/icons/pointer';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Tags from 'lucide-react-native/icons/tags';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStage } from '../../course/create';
import { TEMPLATE_KINDS, type TemplateKind } from '../../course/templates/plan';
import type { Stage } from '../../course/types';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TemplateSheet } from './TemplateSheet';

interface AddStageSheetProps {
  /** A blank stage's title. */
  defaultTitle: string;
  /** The caller closes the sheet once the stage is stored, so that a failed save loses nothing. */
  onCreate(stage: Stage): void;
  /** While true, no second stage can be asked for. */
  isSaving?: boolean;
  onClose(): void;
}

const ICONS: Record<TemplateKind, LucideIcon> = {
  explain: Lightbulb,
  labelParts: Tags,
  doStep: Pointer,
  inOrder: ListOrdered,
  question: CircleQuestionMark,
  warning: TriangleAlert,
};

// Offers a blank stage and the templates, and then the chosen template's form.
export function AddStageSheet({ defaultTitle, ...props }: AddStageSheetProps) {
  const { t } = useTranslation();
  const [chosen, choose] = useState<TemplateKind | null>(null);
  return chosen ? (
    <TemplateSheet {...props} kind={chosen} onClose={() => choose(null)} />
  ) : (
    <Sheet title={t('course.stage.add')} onClose={props.onClose}>
      <ListRow
        icon={SquareDashed}
        title={t('templates.blank.name')}
        subtitle={t('templates.blank.purpose')}
        disabled={props.isSaving}
        onPress={() => props.onCreate(createStage({ title: defaultTitle }))}
      />
      {TEMPLATE_KINDS.map(kind => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`templates.${kind}.name`)}
          subtitle={t(`templates.${kind}.purpose`)}
          onPress={() => choose(kind)}
        />
      ))}
    </Sheet>
  );
}
