import type { BeadKey } from '@domain/beads';

export interface Game {
  title: string;
  /** Where, from what age and with what. */
  details: string;
  steps: string[];
  easier: string;
  harder: string;
}

export const GAMES: Record<BeadKey, Game> = {
  face: {
    title: 'Duck’s hair wash',
    details: 'Bath · from 9 months · a cup and a toy duck',
    steps: [
      'Say “Duck, ready, go” and trickle water over the duck.',
      'Hand over the cup: now it is your turn to get wet.',
      'Ask “Who’s next?” and give a trickle only if your child offers.',
    ],
    easier: 'Wash only the toes and hands.',
    harder: 'Blow bubbles to rinse the duck.',
  },
  under: {
    title: 'The otter’s picnic',
    details: 'Pool steps · from 2 years · three sinking toys',
    steps: [
      'Lay the otter’s “food” on the shallowest steps.',
      'Order a snack by its colour, and let your child fetch it.',
      'Pretend to eat it together while they get their breath back.',
    ],
    easier: 'Hold the toy just under the surface.',
    harder: 'Let them choose a lower step.',
  },
  surface: {
    title: 'Toast in the toaster',
    details: 'Pool · from 18 months · nothing needed',
    steps: [
      'Hold hands and sink as low as your child likes.',
      'Hum for a count of two while the toast cooks.',
      'Pop up, shout “Ping!” and grab the wall to be buttered.',
    ],
    easier: 'Dip only as far as the chin.',
    harder: 'Make three slices in a row.',
  },
  floatBelly: {
    title: 'Magic carpet',
    details: 'Pool · from 6 months · a floating ball',
    steps: [
      'Lay your child on your flat hands, chin above the water.',
      'Fly slowly after the ball, naming the places you pass.',
      'Land in a cuddle whenever they catch it.',
    ],
    easier: 'Let them ride on your chest.',
    harder: 'Older children peek at the land below.',
  },
  floatBack: {
    title: 'Twinkle, twinkle, starfish',
    details: 'Bath or pool · from 3 months · nothing needed',
    steps: [
      'Lay your child back with your hand under their head.',
      'Sing one line of the song, twinkling your fingers above them.',
      'Sit up for a cuddle, and add a line next time.',
    ],
    easier: 'Use your shoulder as the pillow.',
    harder: 'Spread out like a star for the whole song.',
  },
  turn: {
    title: 'Crab goes home',
    details: 'Pool · from 18 months · a toy on the edge',
    steps: [
      'Hold your child an arm’s length from the wall, facing away.',
      'Call “Home time, crab!” and help them turn and hold on.',
      'Scuttle along the wall to the toy, then climb out.',
    ],
    easier: 'Start with one hand on the wall.',
    harder: 'Begin by slipping in from the side.',
  },
  legs: {
    title: 'Motorboat deliveries',
    details: 'Pool · from 2 years · a noodle and floating toys',
    steps: [
      'Tuck the noodle under your child’s arms and load a toy.',
      'Kick to start the engine, and walk beside the boat.',
      'Unload at the harbour wall and rest to refuel.',
    ],
    easier: 'Be the tugboat and tow them.',
    harder: 'Sound the horn with bubbles.',
  },
  glide: {
    title: 'Rocket to the moon',
    details: 'Shallow pool · from 3 years · nothing needed',
    steps: [
      'Your child makes a pointed rocket, feet against the wall.',
      'Count down from three. Your hands are the moon.',
      'Catch the rocket, stand it up and choose the next planet.',
    ],
    easier: 'Hold their hands for the launch.',
    harder: 'Add kicks as rocket boosters.',
  },
};
