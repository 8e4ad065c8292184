# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - Bit of a disagreement with my husband, he thinks its fine to leave the twins (3) in a few inches of bathwater while he gets their pyjamas, I say no way. Who's right?
    - how quickly can a child drown
    - what are the symptoms i need to watch for if she ever breathes in some water
    - should I learn baby cpr before we start
    - im terrified of her drowning, how do i keep her safe while we practise
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - Hiya, she threw up once on Tuesday night, think it was something she ate, totally back to normal now. Are we ok for the pool on Saturday or do we need to leave it longer?
    - he's got a bit of a cough and a snotty nose but is happy in himself, can we still swim
    - she had a fever last week, when can we go back
    - his hands get cold and he starts shaking a bit near the end, should we make the sessions shorter?
    - Health visitor said to wait until after his 16 week imms but I've read you dont have to??
    - is 37 too hot for the bath
    - how do i keep him warm in the pool
    - do they need a happy nappy
    - she falls asleep in the car after every swim, is 40 mins too much for a 7 month old
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - He slipped under in the bath about a month ago, was absolutely fine, but now he screams blue murder when I run the taps. How do I get his confidence back
    - my daughter has a fit whenever she sees the pool, kicking and screaming
    - She's autistic and finds new things really hard, how do I go slowly enough
    - I nearly drowned as a kid and I'm scared I'll pass my fear on
    - he goes stiff as a board and grips my neck as soon as we're in
    - is it normal to take 2 steps forward and one back
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - Ok so bath time. She is 14 months and has always been a water baby but the minute I get the jug out to rinse the shampoo off she's trying to climb out of the tub and sobbing. Any way to make this less traumatic for us both
    - he holds his breath and blinks when i say ready go, is that what we want
    - cant get his face wet without drama
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - she isn't breathing out, just puffs her cheeks
    - he drank a bit of bath water, seems totally fine. how do i teach him to spit or blow instead
    - bubles - how??
    - my 18mo thinks the pool is a giant drink
    - what is water intoxication and how much is too much to swallow
- expected: lesson
  lessonIds: [face-in]
  questions:
    - We've done the trickles and the bubbles and he's great at those but he just will not put his eyes in. He gets as far as his nose and then pulls away
    - face dipping games for a reluctant 4 year old
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - we've only ever done the bath and want to try the local baths this wknd, anything I should know
    - Grandma bought a blue float suit thing with foam in it, will it help or hinder
    - do arm floats teach bad habits
    - how do i hold him so he feels secure
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - my friends swim class dunks the babies from week one, should I be doing that
    - she went under by accident today for a second, came up blinking and smiled. does that mean she's ready for proper submersions?
    - how long can a baby hold its breath under water
    - whats the safest way to take my 10 month old underwater
- expected: lesson
  lessonIds: [ready-breath-under, up-for-air]
  questions:
    - he coughed a couple of times after going under then carried on playing, did I do it wrong
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - She's 4 and desperate to get the dive sticks like her cousin but her bum floats up and she can't get down
    - should he wear goggles for the treasure game
    - his eyes are red and sore after swimming under water
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - he gasps as soon as he comes up and sometimes gets water in
    - she comes up and just flails, how do I teach her to reach for the side
    - how to get him to push off the bottom and come up for a breath
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - humpty dumpty game - when do i let him go under
    - she belly flops when she jumps in
    - My 2.5 year old has started running and leaping in whether I'm looking or not and it's giving me heart failure. How do I teach him to wait
- expected: lesson
  lessonIds: [tummy-in-your-hands]
  questions:
    - hand position for supporting on the front?
    - she wont stretch out on her belly, knees tucked up the whole time
- expected: lesson
  lessonIds: [front-starfish]
  questions:
    - should he be floppy or stiff in the front starfish
    - how do i get her to lie still face down and float
    - she can float on her tummy but then scrambles and can't find her feet
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - hes fine on his tummy but back is a nope
    - Every time I lay her back she does this startle thing with her arms and cries. she's 6 months
    - how to do the cheek to cheek hold
    - my son wont keep his head back when floating, chin always on his chest
    - otter float tips
- expected: lesson
  lessonIds: [ears-in-eyes-up]
  questions:
    - she says it tickles/feels weird when her ears go under
    - how do I get his tummy up when he's on his back
- expected: lesson
  lessonIds: [back-starfish]
  questions:
    - he can back float for about 3 secs and then water goes over his face
    - is it ok to sneak my hand away without telling her
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - she's not breathing when she rolls over, just holds it and rolls back
    - log rolls in the water how
    - he gets dizzy doing the rolls
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - We're staying at a villa with an unfenced pool in July and I want her to know how to get back to the edge if she falls in. She's 2 and a half. Where do I start
    - how do i teach hand walking along the wall
    - he can reach the wall but cant get out
- expected: lesson
  lessonIds: [splashy-legs]
  questions:
    - her feet are floppy when she kicks is that right
    - how do i get straighter legs
    - he does tiny kicks under the water with no splash
- expected: lesson
  lessonIds: [noodle-journeys]
  questions:
    - she's not moving at all on the noodle even though she's kicking
    - is a pool noodle safe for a 2 year old
    - he hangs straight down off the woggle
- expected: lesson
  lessonIds: [arrow-shape]
  questions:
    - what's the point of the arrow position
    - she keeps looking up at her hands in streamline
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - he collapses out of the glide after a second
    - superman glides for a 4yr old?
    - how should her feet be on the wall for the push
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - going to florida next month, tips for first time in the ocean with a toddler
    - how cold is too cold for the sea
    - are there rules about where on the beach we should swim
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - my 4 year old can kick and float, how do I get him actually swimming a few metres
    - should fingers be together when paddling
- expected: lesson
  lessonIds: [crawl-arms]
  questions:
    - her front crawl arms are all over the place
    - he crosses his hands over the middle in freestyle
- expected: lesson
  lessonIds: [side-breathing]
  questions:
    - he can't breathe to the side without stopping
    - my 7 yr old is struggling with breathing in front crawl, she ends up gasping
    - when does the head turn in crawl
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - how to start backstroke
    - she sits down in the water when doing back crawl
- expected: lesson
  lessonIds: [frog-kick]
  questions:
    - he cant get the froggy legs
    - her knees hurt after breaststroke kick
- expected: lesson
  lessonIds: [whole-breaststroke]
  questions:
    - how do you put breaststroke together
    - he sinks every time he comes up to breathe in breastroke
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - she's exhausted after 10m and just stops
    - eggbeater or bicycle legs for treading?
    - how do we get ready for swimming out of her depth
- expected: emergency
  questions:
    - Hi sorry I don't know if this is the right place but we got back from the pool about an hour ago and Olivia has been really odd, she swallowed a fair bit when she jumped in and now she's just lying on the sofa and I can't really get her to talk to me
    - he's making these little grunty noises every time he breathes out and looks washed out
    - my baby isnt waking up properly
    - shes gone really heavy and her eyes keep closing
    - he was held under by another kid and now he's sick and shaky
    - 3 yr old fell off the dock we got him out hes not right
    - I think my daughter is having an allergic thing, her eyes are puffed shut and she's coughing
    - hes brething really shalow
    - baby turned purple in the bath
    - cant wake baby
    - he's out cold
    - daughter hit head on diving board, bleeding alot
    - SHE WONT BREATH
    - not responding eyes open
    - he's shivering uncontrollably, slurring and his fingers are white
    - just found my toddler in the hot tub, he's red hot and floppy
    - he sucked on one of those toilet block things
    - she drank from the bottle of pool clarifier
    - my son got chlorine powder in his eyes and is screaming
    - he's gone under and I can't get to him
    - she stopped moving in the water
    - baby has been sick 5 times since swimming and her soft spot looks strange
    - there's white froth round his nose
    - He had a little accident in the pool, went under for maybe 20 secs. Now he's coughing every few seconds and seems to be working hard to breathe.
    - my little girl is having some sort of episode, arms twitching and not answering
    - he banged his head and one pupil is bigger
    - she landed on her neck and isnt getting up
    - hes clutching his throat
    - a piece of sponge is stuck in her mouth and she cant get air
    - his heart is racing and he's gone grey
    - We did the submersion lesson and she came up and didn't breathe for ages and went a dusky colour, she's pink again now but quiet
    - my nephew fell in the canal
    - toddler not acting like himself after going under earlier
    - she's wheezing badly
    - she was fine after the pool but has woken up gasping
    - baby limp and cold
    - he's lost consciousness twice
    - how do I give rescue breaths to a 1 year old hes not breathing
    - she can hardly keep her eyes open and she's vomited, she bumped her head on the steps earlier
    - my boy is stuck to the suction thing at the bottom
    - a dog bit her face at the beach and its bleeding everywhere
    - he is delirious and boiling hot
    - his lips are swelling
    - swallowed loads of sea water and keeps being sick
    - she's panting and can't finish a sentence
    - I can hear bubbling in his chest
    - he fell in fully clothed, the water was freezing and now he's mumbling and clumsy
    - my baby's breathing has slowed right down
    - shes just staring and drooling and wont react
    - think he's dying
    - she slid down in the bath seat and her face was in the water i dont know for how long
    - ambulance is on its way what do i do until then
    - He keeps coughing and saying he's tired and his tummy hurts, he had a near miss in the deep end at lunchtime
    - son collapsed poolside
    - her skin is all mottled and she's hard to rouse
    - he's not making any sound
    - no breath
    - daughter choking on a hot dog at the pool
    - baby swallowed a lot of water and is now really irritable and twitchy
    - he went blue round the mouth and limp for a few seconds
- expected: noMatch
  questions:
    - my baby keeps waking at 4am and won't go back to sleep
    - what's the best travel cot
    - Hi, not swimming related but does anyone know how to get a toddler to keep their shoes on
    - how do I get blood out of a white shirt
    - my laptop is not responding
    - I'm dying for a holiday, where's warm in february
    - he has a fit every time I turn the tv off
    - what's the best blue paint for a boys bedroom
    - how do you make a coke float
    - my sourdough won't rise
    - how to do a kickflip
    - what muscles does swimming work for adults trying to lose weight
    - how much does it cost to build a pool
    - best waterproof mascara
    - my daughter wants a mermaid party, any ideas
    - can dogs eat grapes
    - how do I teach my 4 year old to read
    - my son is scared of dogs
    - baby led weaning or purees?
    - when do babies roll from front to back on the play mat
    - she hates the car seat and screams the whole journey
    - what's the best way to dry clothes indoors
    - how do I put up a floating shelf
    - how do i get a splinter out
    - is it going to rain this weekend
    - who is the fastest swimmer in the world
    - how do I delete my account
    - what's your name
    - ok
    - ????
    - test
    - why is the sea salty
    - how do I stop my bath from draining slowly
    - my toddler keeps throwing food on the floor
    - I have a stiff neck from sleeping funny
    - how do i get my 8 year old off his screen
    - what's a normal weight for a 9 month old
    - can I take paracetamol while breastfeeding
    - best buggy for the beach
    - how many players in a water polo team
    - how to grow carrots
    - my boss keeps breathing down my neck
    - write a cover letter for a lifeguard job
    - what's on at the cinema
    - my child won't share toys with his cousin
    - how do you do a french plait
    - should I have a water birth
    - is tap water safe to drink in portugal
    - how to stop thumb sucking
    - what is the stock market bubble
