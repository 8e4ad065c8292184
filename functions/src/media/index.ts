export { createMediaUpload, getMediaUrl, removeMedia } from './mediaCallables';
