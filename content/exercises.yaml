# The exercises of the final test, in order.
- key: submergeAndSurface
  title: Under and up
  illustration: under
  instructions: >-
    In chest-deep water, your child chooses to go under, blows bubbles and comes up calmly.
    Film from the front so that the bubbles and their face can be seen.
- key: frontFloat
  title: Front float
  illustration: floatBelly
  instructions: >-
    Your child floats face down in a star shape for three seconds, then stands up without help.
    Film from the side with their whole body in view.
- key: backFloat
  title: Back float
  illustration: floatBack
  instructions: >-
    Your child floats on their back for ten seconds without support, ears in the water.
    Keep your hands close, and film from the side.
- key: rollToBreathe
  title: Roll to breathe
  illustration: turn
  instructions: >-
    From a front float, your child rolls onto their back and breathes calmly.
    Keep filming for a few breaths after the roll.
- key: glideAndKick
  title: Glide and kick
  illustration: glide
  instructions: >-
    Your child pushes off the wall in an arrow shape and kicks for three metres.
    Walk beside them, and film from the side with the wall in view.
- key: jumpTurnExit
  title: Jump, turn, climb out
  illustration: surface
  instructions: >-
    Your child jumps in feet first, comes up, turns back to the wall and climbs out.
    Wait in the water within reach, and film it all in one take.
