import type { VideoPlayer } from 'expo-video';
import { PlaybackController } from '@/features/lesson/playback/PlaybackController';
import { FakeVideoPlayer } from '../fakes/FakeVideoPlayer';

function setUpPlayback({ savedPositionSec = 0, autoplay = true } = {}) {
  const savedPositions: number[] = [];
  const controller = new PlaybackController({
    durationSec: 180,
    savedPositionSec,
    autoplay,
    savePosition: (positionSec) => savedPositions.push(positionSec),
  });

  function attachPlayer() {
    const newPlayer = new FakeVideoPlayer('lesson.mp4');
    const detach = controller.attach(newPlayer as unknown as VideoPlayer, () => {});
    const exit = () => {
      newPlayer.release();
      detach();
    };
    return { player: newPlayer, exit };
  }

  return { controller, savedPositions, attachPlayer, ...attachPlayer() };
}

function startPlayback(options?: Parameters<typeof setUpPlayback>[0]) {
  const playback = setUpPlayback(options);
  playback.player.finishLoading();
  playback.player.finishSeek();
  return playback;
}

describe('resuming', () => {
  test('starts at the saved position', () => {
    const { player } = startPlayback({ savedPositionSec: 130 });

    expect([player.currentTime, player.playing]).toEqual([130, true]);
  });

  test('starts a finished video from the beginning', () => {
    expect(startPlayback({ savedPositionSec: 180 }).player.currentTime).toBe(0);
  });

  test('does not seek again when the player becomes ready after buffering', () => {
    const { player } = startPlayback({ savedPositionSec: 130 });
    player.advance(5);

    player.finishLoading();
    player.finishSeek();

    expect(player.currentTime).toBe(135);
  });

  test('saves nothing when the lesson is left before the resume seek finishes', () => {
    const { player, exit, savedPositions } = setUpPlayback({ savedPositionSec: 130 });
    player.finishLoading();
    player.advance(1);

    exit();

    expect(savedPositions).toEqual([]);
  });

  test('continues from the same position and rate on a player with a renewed URL', () => {
    const { controller, player, attachPlayer } = startPlayback({ savedPositionSec: 75 });
    controller.setRate(0.5);
    player.advance(5);
    player.fail();

    const { player: renewedPlayer } = attachPlayer();
    renewedPlayer.finishLoading();
    renewedPlayer.finishSeek();

    expect([renewedPlayer.currentTime, renewedPlayer.playbackRate, renewedPlayer.playing]).toEqual([
      80,
      0.5,
      true,
    ]);
  });
});

describe('saving', () => {
  test('happens every 10 s of playback', () => {
    const { player, savedPositions } = startPlayback();

    player.advance(35);

    expect(savedPositions).toEqual([10, 20, 30]);
  });

  test('happens on pause', () => {
    const { controller, player, savedPositions } = startPlayback();
    player.advance(4);

    controller.pause();

    expect(savedPositions).toEqual([4]);
  });

  test('happens on a pause from the native fullscreen controls', () => {
    const { player, savedPositions } = startPlayback();
    player.advance(4);

    player.pause();

    expect(savedPositions).toEqual([4]);
  });

  test('happens on exit, although the released player throws', () => {
    const { player, exit, savedPositions } = startPlayback();
    player.advance(25);

    exit();

    expect(savedPositions.at(-1)).toBe(25);
  });

  test('happens on a deliberate seek to the beginning, even while loading', () => {
    const { controller, savedPositions } = setUpPlayback({ savedPositionSec: 130 });

    controller.seekTo(0);

    expect(savedPositions).toEqual([0]);
  });

  test('records the full duration at the end', () => {
    const { player, savedPositions } = startPlayback({ savedPositionSec: 175 });

    player.reachEnd();

    expect(savedPositions).toEqual([180]);
  });

  test('does not happen while the position is unchanged', () => {
    const { controller, exit, savedPositions } = startPlayback({ savedPositionSec: 40 });

    controller.pause();
    controller.savePosition();
    exit();

    expect(savedPositions).toEqual([]);
  });
});

describe('a position saved on another device', () => {
  test('is where a paused player continues, and the old position is never written', () => {
    const { controller, player, savedPositions } = startPlayback({ savedPositionSec: 40, autoplay: false });

    controller.followSavedPosition(130);
    controller.play();
    player.advance(0.5);
    player.finishSeek();
    player.advance(10);

    expect(savedPositions).toEqual([140]);
  });

  test('is followed when it arrives just after the tap on play', () => {
    const { controller, player } = startPlayback({ savedPositionSec: 40 });
    player.advance(2);

    controller.followSavedPosition(130);
    player.finishSeek();

    expect(player.currentTime).toBe(130);
  });

  test('does not interrupt someone who is watching', () => {
    const { controller, player } = startPlayback({ savedPositionSec: 40 });
    player.advance(15);

    controller.followSavedPosition(130);
    player.finishSeek();

    expect(player.currentTime).toBe(55);
  });
});

test('skipping back stops at the beginning', () => {
  const { controller, player } = startPlayback({ savedPositionSec: 4 });

  controller.seekBy(-10);
  player.finishSeek();

  expect(player.currentTime).toBe(0);
});

test('playing after the end restarts the video', () => {
  const { controller, player } = startPlayback({ savedPositionSec: 175 });
  player.reachEnd();

  controller.play();
  player.finishSeek();

  expect([player.currentTime, player.playing]).toEqual([0, true]);
});

describe('a player stays paused', () => {
  test('when it loads without autoplay', () => {
    expect(startPlayback({ autoplay: false }).player.playing).toBe(false);
  });

  test('when the rate changes', () => {
    const { controller, player } = startPlayback({ autoplay: false });

    controller.setRate(0.5);

    expect(player.playing).toBe(false);
  });

  test('when it has finished and follows another device', () => {
    const { controller, player } = startPlayback({ savedPositionSec: 175 });
    player.reachEnd();

    controller.followSavedPosition(10);
    player.finishSeek();

    expect(player.playing).toBe(false);
  });
});
