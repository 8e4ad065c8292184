import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';
import { FakeVideoPlayer } from './FakeVideoPlayer';

export { FakeVideoPlayer };

export const createdPlayers: FakeVideoPlayer[] = [];
export const enterFullscreen = jest.fn(async () => {});

export function useVideoPlayer(source: unknown, setUp?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(source);
    setUp?.(newPlayer);
    createdPlayers.push(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function VideoView({ ref, ...props }: { ref?: Ref<object> }) {
  useImperativeHandle(ref, () => ({ enterFullscreen }));
  return <View testID="video-view" {...props} />;
}
