import type {TFunction} from 'i18next';
import {getProblem} from '../services/requestError';
import {en} from './en';

/** Each area's strings may hold a `problems` object keyed by the server's error code. */
function findProblemKey(code: string): string | undefined {
  const area = Object.entries(en).find(([, strings]) => 'problems' in strings && code in strings.problems);
  return area && `${area[0]}.problems.${code}`;
}

/** The reason for a failure in the user's words. A refusal with an unknown code shows the server's reason. */
export function describeError(error: unknown, t: TFunction): string {
  const problem = getProblem(error);
  const key = findProblemKey(problem.code);
  return key ? t(key, {defaultValue: problem.detail}) : t('common.refused', {reason: problem.detail});
}
