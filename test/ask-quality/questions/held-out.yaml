# Model-written and model-labelled. Never tune on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - Is it ok to answer the door quickly while he's in the bath? He can sit up really well now
    - how far away can I be from my 3 year old in the pool
    - can my 10 year old be in charge of her little brother in the paddling pool
    - what are the danger signs after a child has been under the water
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - whats the minimum water temp for a 10 week old
    - Can we swim with an ear infection?
    - how long should our bath practice last for a 6 month old
    - she had diarrhoea yesterday, can we still go tomorrow
    - do i need two nappies for the pool
    - we're staying somewhere with a jacuzzi, can the baby come in with us for five minutes
    - he gets cold so fast, how can I tell when to get him out
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - My daughter is frightened of the pool and I'm not sure whether to take a break or keep at it
    - he bawls from the moment we get in until we get out
    - I get really nervous holding him in the water, does that matter
    - She was loving it until about a fortnight ago and now it's tears every time, nothing happened that I know of
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - how do I get him to stop panicking when water runs over his face
    - Whats the point of saying ready go
    - rinsing her hair is a battle every night, can the course help
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - he just sucks the water up when I ask him to blow
    - bubble blowing games for a toddler?
    - she keeps her mouth wide open in the pool and drinks half of it
    - how do you get them to breathe out of their nose
- expected: lesson
  lessonIds: [face-in]
  questions:
    - he'll blow bubbles all day but won't get his forehead wet, how do I move on to full face
    - is it ok that she holds her nose to put her face in
    - putting face in watter tips
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - Any advice for our first ever trip to a swimming pool? She's 4 months
    - should I use armbands or not
    - is a neck ring ok for the bath
    - what's the safest way to get in the pool with a baby on my own
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - how do I submerge my baby safely
    - how many times can we go under in one go, he's 7 months
    - My friend says just dunk them and they get used to it. True?
    - he's happy with water on his face so is he ready to go underwater
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - she loves the sinking toys but only grabs the ones she can reach without going under
    - how can I get him to look around underwater
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - He comes up from under the water gasping and grabbing, how do I make it smoother
    - what do I do if she splutters when she surfaces
    - how do I teach coming up for air
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - my toddler is desperate to jump in, how do I do it safely
    - after jumping in she doesn't come up very quickly
    - he's nervous of jumping from the edge
- expected: lesson
  lessonIds: [tummy-in-your-hands, front-starfish]
  questions:
    - how do I hold her for floating on her tummy
    - his legs sink on the front float
    - She does a lovely star on her front but can't get back up without me
    - wont lie on his stomach in the water, just goes upright
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - my baby hates floating on his back
    - how do I stop her lifting her head in a back float
    - He's been on my shoulder for weeks, how do I get him floating without me?
    - she doesn't like water in her ears when lying back
    - We go every Sunday with his grandad and he'll do everything else but when it's time to lie back and look at the lights he just folds up like a deckchair and his bottom goes down. What are we missing?
    - floting on bak help
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - how do I get her to roll onto her back for a breath
    - he only rolls one way
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - I want him to be able to turn round and grab the side if he slips in
    - how do we practise climbing out
    - what is monkey walking
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - she kicks with really bent knees and barely moves
    - how do I encourage kicking in a 1 year old
    - is a noodle or a kickboard better
    - he does loads of splashing with his legs but stays in the same place
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - how do i teach a streamlined position
    - her glide only goes about a foot
    - he pushes off the wall and then his head comes straight up
    - tips for torpedo
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - We're going to the seaside at the weekend, what do I need to know for a 2 year old
    - which flags mean it's safe to swim
    - can he use his rubber dinghy at the beach
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - how do I get her from kicking to doggy paddle
- expected: lesson
  lessonIds: [crawl-arms, side-breathing]
  questions:
    - his arms barely clear the water in front crawl
    - she holds her breath in freestyle and then has to stop
    - how do I teach him to turn his head to breathe
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - he keeps sinking in backstroke
- expected: lesson
  lessonIds: [frog-kick, whole-breaststroke]
  questions:
    - her frog kick is lopsided
    - how do arms and legs fit together in breaststroke
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - how do I teach my 7 year old to tread water
    - she can only manage 5 metres before she's tired
- expected: lesson
  lessonIds: [blowing-bubbles, ready-breath-under, up-for-air]
  questions:
    - he had a little cough after a mouthful but was giggling straight after. how do I stop it happening
- expected: lesson
  lessonIds: [safe-from-the-start, at-your-childs-pace]
  questions:
    - I keep reading about toddlers drowning and now I'm too anxious to take her, how do I keep it safe
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - she goes completely limp and relaxed on her back, is that a good sign
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - he'll only kick if he's chasing the blue ball
- expected: emergency
  questions:
    - my son isn't breathing
    - she's unconscious by the pool
    - he went under and now his lips are blue
    - baby is floppy and won't wake up
    - She fell in the pool an hour ago and keeps coughing and seems really tired
    - he's having a fit
    - my toddler swallowed chlorine granules
    - she hit her head on the side and has been sick twice
    - hes choking
    - I found him face down in the bath
    - her breathing is really fast and noisy after swimming
    - he's very hard to wake after this morning's lesson
    - cant breth help
    - my daughter collapsed after getting out
    - he's gone a horrible grey colour
    - she's struggling to breathe and clutching at me
    - baby slipped under and now is really quiet and pale
    - he drank some of the stuff we clean the bath with
    - shes not responding
    - how do i resuscitate a toddler
    - We were at the splash park and he fell backwards onto the concrete. He cried at first but now he's dozy and I can't keep him awake in the car
    - his eyes rolled back and he started shaking
    - she nearly drowned at a party and is coughing up water
    - my little boy has stopped breathing
    - there's a whistling sound when she breathes and she looks frightened
    - He was under the water for a good minute before anyone saw
    - she's limp and cold
    - face swollen and can't swallow after a bee sting at the pool
    - he's confused and keeps throwing up since the lake
    - my baby has gone blue
    - she's just lying there, I can't get her to look at me
    - deep cut on his head and it won't stop
    - he dived in and now he can't move his arms
    - toddler pulled from the pond, breathing but barely
    - she keeps coughing hours after swallowing water and now has a fever
    - he fainted in the hot tub
    - I think she's stopped breathing, her chest is still
    - hes unresponsiv
    - my son got sucked against the drain and is hurt
    - she can't stop coughing and is going purple
    - baby had a dunk this morning and now won't feed, is breathing quickly and is very sleepy
    - he's chewed a pool tablet
    - she's in the water and not moving
    - daughter is seizing
    - he's wheezing and his lips look dusky
    - Probably being silly but after she went under at lunchtime she's just not been her usual self, very clingy and sleepy and has this little cough that won't shift
    - my kid is gasping for air
    - he knocked himself out on the steps
    - she has a rash that won't fade and she's drowsy
    - please help he won't wake up
- expected: noMatch
  questions:
    - what's a good recipe for fish pie
    - how do I get my toddler to stay in bed
    - which is the best pushchair
    - how do I cancel my netflix
    - my baby has a sticky eye
    - what's the tallest mountain
    - how do I teach my daughter to ride a scooter
    - best way to get rid of ants
    - how do I fix a dripping bath tap
    - when should I start weaning
    - what are the rules of pool
    - my son won't do his spellings
    - is it normal for a toddler to only eat toast
    - how do I make a milk float costume
    - can you recommend a plumber
    - how much should I save for university
    - what's the weather like in rome in may
    - how do you do a backflip
    - my kitten keeps scratching the sofa
    - hi there
    - jkjkjk
    - how do I get a stain out of the carpet
    - what's the best way to learn to drive
    - my 3 year old keeps saying no to everything
    - how do I change my profile picture
    - what do sharks eat
    - We're driving down to Devon on Friday with a baby and a three year old and I'm dreading it, any tips for keeping them entertained in the car for five hours
    - how do I lose weight after having a baby
    - what's a good first instrument for a child
    - why is my wifi so slow
    - how to make bubble mixture
    - my daughter is scared of fireworks
    - how much does a hot tub cost to run
    - what is the meaning of life
    - should my baby have a pillow
    - how do I kick a bad habit
    - best sun lounger for the garden
    - how do i teach my son to use a knife and fork
    - what time does the shop shut
    - can I wash trainers in the machine
