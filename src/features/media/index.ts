export { deleteLocalMedia, getLocalMediaUri, uploadMedia, type LocalMedia } from './localMedia';
