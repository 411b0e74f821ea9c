import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { UserError, type Translate } from '../../course/UserError';
import { isDiskFull } from '../../storage/diskSpace';
import { useDevice } from './useDevice';
import { useStableCallback } from './useStableCallback';
import { useToast } from './useToast';

/** `t` for keys that are only known at run time. */
export function useTranslate(): Translate {
  return useTranslation().t as Translate;
}

/** Puts any failure into words for the user. Developer text never shows. */
export function useErrorText(): (error: unknown) => string {
  const translate = useTranslate();
  return useCallback(
    error => {
      if (error instanceof UserError) {
        return error.describe(translate);
      }
      return translate(
        isDiskFull(error) ? 'common.diskFull' : 'common.unexpected',
      );
    },
    [translate],
  );
}

/** Shows a failure as a toast, and reports it if it was not foreseen. */
export function useShowError(): (error: unknown) => void {
  const { crashReports } = useDevice();
  const toast = useToast();
  const errorText = useErrorText();
  return useStableCallback(error => {
    toast(errorText(error), { isError: true });
    if (!(error instanceof UserError)) {
      crashReports.report(error);
    }
  });
}

/** Runs something that may be refused, and shows why if it is. Tells whether it went through. */
export function useAttempt(): (action: () => void) => boolean {
  const showError = useShowError();
  return useStableCallback(action => {
    try {
      action();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  });
}
