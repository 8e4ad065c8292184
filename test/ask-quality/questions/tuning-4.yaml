# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - my mum says she used to leave us in the bath all the time at that age, when is it actually ok
    - Taking 2 under 4 to the pool by myself, how do I watch both
    - do bath seats make it safer
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - What temperature is best for baby swimming
    - baby is 6 weeks, are we allowed in a pool yet
    - how long after diarrhea can he swim
    - should I shower her after the chlorine
    - is 20 minutes enough
    - do I feed him before or after
    - she's getting over chicken pox, when is it ok to get back in the water
    - what kind of swim diapers
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - my 5 yo is really anxious around water, where do we begin
    - He was doing brilliantly and now he won't even get in, no idea why
    - she cries as soon as her feet touch the water
    - am i going too fast for him? he looks worried all the time
    - how do I help a child who's afraid
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - how do I introduce water on the face gently
    - she flinches and turns away when I do the cup thing
    - hates being splashed by other kids
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - how do I show him how to blow into the water
    - she swallows so much water every time
    - humming to keep water out the nose, how does that work
- expected: lesson
  lessonIds: [face-in]
  questions:
    - getting face in water - any games
    - he only puts his chin in
    - mirror on the bottom of the bath - what's that for?
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - first time at the swimming pool tomorrow, so nervous! any advice
    - are swim rings safe for babies
    - which floatation device do you recommend for a 2 year old
    - how do I get into the water holding a baby
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - When is he ready to go fully under?
    - how many submersions per lesson for a 5 month old
    - I did the cue and took her under and she came up crying, should I try again
    - do babies have a natural reflex to hold their breath
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - how do I get him to swim down for toys
    - opening eyes underwater
    - she only goes under with goggles on, is that a problem
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - what should I do straight after he surfaces
    - she stays under and doesn't kick up
    - how do i teach her to take a breath after coming up
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - teaching jumping in
    - he won't jump unless I hold both hands
    - how deep does it need to be for jumping
- expected: lesson
  lessonIds: [tummy-in-your-hands, front-starfish]
  questions:
    - how do I start floating on the belly
    - 'front float: bum sticks up and legs go down'
    - my baby swallows water when on her tummy, how high should I hold her
    - he wont let go of me to float on his front
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - How can I get my toddler comfortable on his back?
    - she tenses up and lifts her head and feet when we try back floats
    - where do my hands go for the back float
    - at what age can they float on their back alone
    - he floats like a V
    - ears under water = instant tears
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - how to teach rolling over in the water
    - he can roll from back to front but not the other way
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - teaching a toddler to turn around and grab the wall after falling in
    - how does she climb out without steps
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - kicking!! he just doesnt get it
    - she pedals instead of kicking
    - how can i make her kick stronger so she moves forward
    - how to hold the kickboard
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - push and glide tips please
    - he doesn't keep his head between his arms
    - what is a glide and why does it matter
    - she sinks during the glide
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - beach safety for a 3 year old
    - can babies swim in salt water
    - what does a red flag mean
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - is doggy paddle a bad habit
- expected: lesson
  lessonIds: [crawl-arms, side-breathing]
  questions:
    - when can we start front crawl
    - he lifts his head forwards to breath in freestyle and his legs drop
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - backstroke arms help
- expected: lesson
  lessonIds: [frog-kick, whole-breaststroke]
  questions:
    - my daughter's breast stroke kick is uneven
    - pull breathe kick glide - she gets the order muddled
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - how can he learn to stay afloat in deep water
    - building up to a full length
- expected: emergency
  questions:
    - he's not breathing and his lips are blue
    - Just pulled my daughter out of the bath, she's limp
    - my son went under for ages and is now coughing and throwing up
    - baby is struggling for breath
    - she seems really out of it since she hit her head
    - He swallowed a pool cleaning tablet
    - my 2 year old is having a seizure in the pool
    - hes turning grey
    - she won't wake up!!!
    - coughing and wheezing 3 hrs after swimming
    - my toddler fell into the pool and was under a while, she's breathing but not really reacting
    - he cracked his head on the edge and theres a lot of blood
    - he's choking and can't breathe
    - my baby looks blue around her mouth
    - she's not herself at all after the lesson, glassy eyed and keeps dropping off
    - i think he inhaled water, his breathing is bubbly
    - drank bleach
    - she's shaking violently and won't stop
    - my kid almost drowned
    - his chest isnt going up and down
    - After swimming this morning he's been vomiting and he's really hard to wake
    - what do i do shes unconsious
    - hes gone floppy and pale
    - she slipped and hit the back of her head, was out for a few seconds
    - my child can't stop coughing after going under and says it hurts to breathe
    - he's taking really quick little breaths
    - Her face and neck are covered in welts and her voice has gone funny
    - little one got into the shed and there's pool shock all round his mouth
    - she's lying on the side of the pool not moving
    - he fell asleep straight after going under and i can't get him up
    - baby's gone a weird colour and is making choking sounds
    - we just got him out of the water and he's not doing anything
    - she's foaming at the mouth
    - toddler swallowed a load of bath water and now he's puffy and confused
    - my son dove in and hit the bottom, he can't move
    - she has stopped responding to her name and is staring at nothing
    - not breathing normally
    - he was trapped under the pool cover
    - I turned round and she was floating face down
    - baby feels freezing, is very still and wont feed
    - hes sucking in under his ribs
    - daughter says she cant breathe
    - he keeps going stiff then floppy
    - should i take him to a&e, he's been coughing since he fell in at 2
    - her breathing doesn't sound right
    - my baby got a lungful and hasn't been the same since
    - she ate a dishwasher tablet
    - he's drifting out to sea on a lilo
    - been sick 3x since bumping head
    - please someone help my baby
- expected: noMatch
  questions:
    - how do I get my baby to nap longer
    - what's the best stroller for twins
    - how to make slime
    - my 3 year old has started biting
    - when can babies have cows milk
    - how do i treat cradle cap
    - best way to learn spanish
    - what's the score
    - how do i reset my router
    - I want to cancel
    - who made this app
    - how often should I water a cactus
    - how do I descale a shower head
    - what should I wear to a wedding
    - can you float in the dead sea
    - how to cook noodles
    - my son wants to try karate, what age
    - how do I deal with tantrums at bedtime
    - what's a good present for a 5 year old
    - why do cats hate water
    - how do i winterize my above ground pool
    - how to get rid of a cold fast
    - what are good exercises for my back
    - my daughter won't wear a coat
    - how to teach a child to share
    - do fish sleep
    - how do I roll over my 401k
    - where's the nearest petrol station
    - he won't sit still at the dinner table
    - my baby has hiccups all the time
    - what does a ufo look like
    - how to jump higher for basketball
    - how do I turn a pdf into a word doc
    - best beaches in greece
    - is coffee bad for you
    - what time is it
    - how do I get my kid to tidy his room
    - i love you
    - how many legs does a spider have
    - how to bleed a radiator
    - when will my baby sit up on her own
    - she keeps taking her nappy off at night
    - how to blow up a balloon arch
    - what's the best kids bike helmet
    - ideas for packed lunches
    - my toddler is jealous of the new baby
    - how do i stop my glasses fogging up
    - can you explain photosynthesis
    - how to hold a newborn for breastfeeding
    - my 4 year old stutters should i worry
    - what is the best brand of washing machine
    - how do i apply for child benefit
    - is it safe to fly with a 3 month old
    - how much screen time is ok
    - lorem ipsum dolor
    - how do you get sand out of a car
    - recommend a podcast
    - my son is afraid of the hoover
    - how to make a paper boat
    - what's the temperature in madrid today
