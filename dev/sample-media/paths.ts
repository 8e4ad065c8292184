import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
export const SAMPLE_VIDEO_DIRECTORY = path.resolve(__dirname, 'videos');

export const FONT_PATHS = {
  heading: require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  body: require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
};
