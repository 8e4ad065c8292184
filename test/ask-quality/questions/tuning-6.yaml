# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - can I leave my two in the bath together while I put the washing on
    - what should I never do when teaching my child to swim
    - how do you know if a child is in trouble in the water
    - do I have to be in the water with her
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - what pool temp is ok for 5 month old
    - is 45 min too long for a toddler in the pool
    - my baby's had a sickness bug, when can she swim
    - swim nappy leaked, what should i use instead
    - can he swim before his immunizations
    - should we go swimming if she's tired
    - is chlorine bad for baby's skin
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - she screams when we get in, should I just keep going
    - my son has suddenly become afraid of the bath
    - he's so clingy in the water and won't do anything
    - is he behind? he's 4 and still won't do much
    - how do I stay calm when she's upset
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - water on face = tears, help
    - how do i do the cup pouring
    - what words do you use for the cue
    - baby doesn't close his eyes when I pour
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - She inhales rather than blows when we do bubbles
    - my 3 year old can't blow bubbles yet
    - how do i teach breath control
- expected: lesson
  lessonIds: [face-in]
  questions:
    - won't put face in
    - how do I get him comfortable putting his eyes and nose in the water
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - what do we do on our very first pool visit
    - are water wings bad for learning
    - how should I be holding a 4 month old in the swimming pool
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - how do I take her under for the first time
    - is dunking safe
    - how long should he be under for
    - she doesn't like going under, should I keep trying
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - diving for rings tips
    - she wont open her eyes in the water
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - he comes up coughing every time, what am I doing wrong
    - teaching her to resurface
    - how do I get him to pop back up by himself
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - how to teach a safe jump from the poolside
    - she jumps before I'm ready
- expected: lesson
  lessonIds: [tummy-in-your-hands, front-starfish]
  questions:
    - floating on tummy, where do I hold him
    - she can't keep her legs up when floating on her front
    - starfish on the belly
    - how long should a front float last
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - he won't put his head back
    - starfish on back - she keeps sitting up
    - my baby cries when I lay him on his back in the pool
    - how do I know when to let go in a back float
    - her hips sink on her back
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - rolling front to back tips
    - how do I teach him to turn over to breathe
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - how do I get her to hold on to the edge by herself
    - what to teach for if he falls in the pool
    - climbing out of the pool
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - how do I get him to kick properly
    - her legs just drag
    - bent knee kicking fix?
    - using a float to practice legs
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - how do i teach gliding
    - he can't keep a straight body when he glides
    - push off from wall is weak
    - rocket arms
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - is the sea safe for my toddler
    - how do we deal with waves
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - she doggy paddles with her head really high
- expected: lesson
  lessonIds: [crawl-arms, side-breathing]
  questions:
    - how do the arms work in freestyle
    - when to teach side breathing
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - learning backstroke
- expected: lesson
  lessonIds: [frog-kick, whole-breaststroke]
  questions:
    - how to teach breaststroke to a 6 year old
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - how do I improve his stamina
    - treading water for beginners
- expected: lesson
  lessonIds: [ready-breath-under, up-for-air, blowing-bubbles]
  questions:
    - he swallowed some water and burped, he's playing happily. anything I should do differently?
    - she went under for a second by mistake and cried but she's fine. will it put her off?
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - she's shivering and her teeth chatter after ten minutes, what can I do
    - he had a cough last week, is swimming ok now
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - she's stiff as a plank on her back
    - he stops breathing and holds it when he's floating on his back, how do I get him to relax
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - she gets so scared she shakes
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - his feet are limp when he kicks
- expected: emergency
  questions:
    - my daughter isn't breathing properly after going under
    - he's lying there and won't wake
    - she swallowed pool chemicals what do I do
    - toddler was found in the pool
    - baby's lips turned blue and she's floppy
    - he is coughing constantly since the pool and seems exhausted
    - my son hit his head diving and now is confused
    - shes having a seizer
    - he can't breathe!!
    - she went under and came up not breathing
    - my baby is making a weird noise when she breathes after her bath
    - he's vomiting over and over after swallowing lake water
    - child unconscious
    - she's gone all grey and quiet
    - he isn't responding when I call his name
    - something stuck in her throat, she's gagging
    - my 1 year old fell in the bath and I don't know if she's ok, she's just staring
    - he drank some hot tub sanitiser
    - she's very drowsy after nearly drowning
    - ribs pulling in, breathing fast
    - he's bleeding from the head
    - I got him out but he's just lying in my arms with his eyes closed
    - she's been under for too long
    - He inhaled water and now he sounds like he's snoring while awake
    - my daughter suddenly can't stand up and is talking rubbish
    - his skin has gone bluish white and he's stopped shivering
    - she's gasping like a fish
    - cant get him to come round
    - my baby went rigid then floppy
    - he was underwater when i found him
    - we need help now my son isn't waking
    - she's spitting up foam
    - hes struggeling to breath
    - I think she's had too much water, she's bloated, sick and really sleepy
    - he bashed his head and blacked out for a moment
    - He got water down the wrong way this afternoon and tonight he's hot and breathing funny
    - daughter's face is blue
    - he swallowed one of the little batteries from the bath light
    - she's not moving and her eyes are open
    - baby not breathing what do i do
    - our toddler got into the pool on his own and we don't know how long he was in
    - her whole body is twitching
    - he's turning a dark colour and can't cough it up
    - she keeps passing out
    - my son is having an asthma attack at the pool
    - after her lesson she is unusually tired, coughing and pale
    - he slipped, his leg is at a horrible angle
    - she's got hives and is wheezing
    - he's gone silent and his head's dropped forward
    - my child just drowned
- expected: noMatch
  questions:
    - how do i get my baby to sleep longer stretches
    - best toys for a 1 year old
    - what's for tea
    - my printer is jammed
    - how do i make lasagne
    - can you help with my tax return
    - when do babies get their first teeth
    - my dog ate my homework
    - how do I get crayon off the wall
    - how to change a flat tyre
    - what's the best phone to buy
    - how do i get my toddler to listen
    - what is the offside rule
    - how do I clean a swimming pool filter
    - is it bad to crack your knuckles
    - what are the best exercises for a flat stomach
    - how do you spell necessary
    - how do I book a doctor's appointment
    - my daughter is being bullied
    - what should I pack for a camping trip
    - how much is a stamp
    - turn left or right at the roundabout
    - my son wont wear his glasses
    - how do i start running
    - where do penguins live
    - what wine goes with fish
    - how do I make my baby laugh
    - is it too cold to take baby for a walk
    - how do I stop my toddler running into the road
    - who sang under the sea
    - float or double in java
    - how to get my baby to hold her own bottle
    - blah blah
    - my toddler screams in the supermarket
    - what's the best nappy brand for overnight
    - how do I teach my child to count
    - when should kids get a phone
    - how to treat a verruca
    - best ice cream flavour
    - how long does a cake take to bake
