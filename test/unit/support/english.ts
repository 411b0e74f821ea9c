import { i18n } from '../../../src/i18n';

export const english = (key, values) => i18n.t(key, values);

/** What the user is told when the action is refused. */
export async function refusalOf(action) {
  try {
    await action();
  } catch (error) {
    return error.describe?.(english) ?? Promise.reject(error);
  }
  return null;
}
