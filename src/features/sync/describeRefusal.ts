import type {TFunction} from 'i18next';
import {describeError} from '../../locales/describeError';
import type {Problem} from '../../services/requestError';

export function formatFieldName(field: string, t: TFunction): string {
  return t(`sync.fields.${field}`, {defaultValue: t('sync.fields.other')});
}

/** `path` is a key of the problem's `errors`, such as `email` or `lines.0.requestedQty`. */
function formatFieldPath(path: string, t: TFunction): string {
  const [field = '', lineIndex] = path.split('.');
  return field === 'lines' && lineIndex !== undefined
    ? t('sync.rejected.line', {number: Number(lineIndex) + 1})
    : formatFieldName(field, t);
}

/** Like `describeError`, with the fields of a validation failure named in the user's words. */
export function describeRefusal(problem: Problem | undefined, t: TFunction): string {
  if (problem?.code !== 'validation_failed' || !problem.errors) {
    return describeError(problem, t);
  }
  return Object.keys(problem.errors)
    .map(path => t('sync.rejected.field', {field: formatFieldPath(path, t)}))
    .join('\n');
}
