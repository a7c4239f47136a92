import type { BuiltInErrorTagId, ErrorTag } from '../domain/errorTag';
import type { Translate } from './translator';

export function getErrorTagLabel(t: Translate, errorTag: ErrorTag): string {
  return errorTag.customLabel ?? t(`common.errorTags.${errorTag.id as BuiltInErrorTagId}`);
}
