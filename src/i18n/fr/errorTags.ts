import type { errorTags as english } from '../en/errorTags';

export const errorTags: typeof english = {};
