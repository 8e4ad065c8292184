export { CameraPermissionNotice } from './components/CameraPermissionNotice';
export { MediaImage } from './components/MediaImage';
export { MediaThumbnail } from './components/MediaThumbnail';
export { MediaViewer } from './components/MediaViewer';
export { VideoClipPlayer } from './components/VideoClipPlayer';
export { useIsCameraDenied } from './hooks/useIsCameraDenied';
export { useMediaPicker, type MediaPickerControls } from './hooks/useMediaPicker';
export { useMediaUri } from './hooks/useMediaUri';
export { deleteLocalMedia, moveLocalPhoto, uploadMedia, type LocalMedia } from './localMedia';
