export { createComment, createPost, deleteContribution } from './authorCallables';
export { moderateContribution, reportContribution } from './moderationCallables';
export { listModerationQueue } from './listModerationQueue';
