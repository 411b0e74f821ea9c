import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { textColors } from '../../config/theme';
import type { RunRow } from '../../course/api/results';
import { useFormats } from '../../hooks/common/useFormats';
import { ListRow } from '../common/ListRow';

interface RunListRowProps {
  run: RunRow;
}

export function RunListRow({ run }: RunListRowProps) {
  const { t } = useTranslation();
  const { dayAndTime, duration } = useFormats();
  const { email, version, startedAt, finishedAt, activeMs, right, asked } = run;
  const Icon = finishedAt ? CircleCheck : CircleDashed;
  const state = t(`results.run.${finishedAt ? 'completed' : 'started'}`);
  const figures = [
    t('results.run.version', { version }),
    asked > 0 && t('results.run.score', { right, asked }),
    t('results.minutes', { time: duration(activeMs) }),
  ].filter(Boolean);
  return (
    <View accessible role="article">
      <ListRow
        leading={
          <Icon size={22} color={textColors[finishedAt ? 'right' : 'faint']} />
        }
        title={email}
        subtitle={`${state} · ${dayAndTime(finishedAt ?? startedAt)}\n${figures.join(' · ')}`}
      />
    </View>
  );
}
