import { useTranslation } from 'react-i18next';
import { useConsent } from '../../hooks/results/useConsent';
import { SwitchRow } from '../common/SwitchRow';

interface ConsentSwitchProps {
  courseId: string;
}

// The Player asks only once, so this is where learners change their minds.
export function ConsentSwitch({ courseId }: ConsentSwitchProps) {
  const { t } = useTranslation();
  const { consent, email, answer } = useConsent(courseId);
  return consent && consent !== 'unasked' ? (
    <SwitchRow
      label={t('results.consent.setting')}
      hint={t('results.consent.what', { email })}
      value={consent === 'given'}
      onChange={answer}
    />
  ) : null;
}
