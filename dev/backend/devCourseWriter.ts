import type { CourseWriter } from '../../server/src/ai/CourseWriter';
import { createCourseWriter } from '../../server/src/ai/writer/createCourseWriter';
import { createOpenAiStyleModel } from '../../server/src/ai/writer/openAiStyleModel';
import { readModelSettings } from '../../server/src/settings';
import { standInModel } from '../model/standInModel';

/** Asks the model that `AI_BASE_URL` names, or else the stand-in. Throws a SettingsError. */
export function devCourseWriter(environment: NodeJS.ProcessEnv): CourseWriter {
  const settings = readModelSettings(environment);
  return createCourseWriter(
    settings ? createOpenAiStyleModel(settings) : standInModel,
  );
}
