# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - Can I nip out to grab a towel if she's sitting in her bath seat?
    - is it alright for my 7 year old to watch the baby in the tub for a minute
    - there's a lifeguard on so do I have to get in with him or can i sit on the side
    - What are the warning signs I should look out for after he's been in the water?
    - once she can swim will she be safe from drowning
    - how young can you start teaching them, mine is only 3 months
    - what is secondary drowning and should i be worried about it in general
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - what temp should the bath water be
    - Does she need her jabs before we go to the public baths?
    - he has a bit of a cold and a runny nose, should we skip swimming this week
    - My daughter starts shivering after about 15 mins, is that too long for her to be in
    - can babies go in a hot tub or jacuzzi
    - she has an ear infection and is on antibiotics, ok to swim?
    - what should he wear, do i need one of those neoprene things over the diaper
    - how soon after a feed can we get in
    - Our local pool is 28 degrees, is that too chilly for a 5 month old?
    - tummy bug last week, how long do we wait
    - how many minutes should each practice be
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - My son is terrified of the water and clings to me like a koala the entire time
    - she used to love bathtime and now she screams the house down, what happened??
    - should I push through when he cries or stop
    - I'm a nervous swimmer myself and I think she picks up on it
    - we had a bad experience at a swim school and now he refuses to go near the pool
    - feels like we're going backwards, all the other kids his age are way ahead
    - toddler has a meltdown as soon as we get to the pool
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - he freaks out when water goes in his eyes when I rinse his hair
    - how do i get baby used to being splashed in the face
    - what's the cue you're meant to say before you tip the cup
    - is it ok to use the shower on her head or should i use a watering can
    - she wants a towel to wipe her face every time it gets wet
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - how to teach a 2yo to blow bubbels
    - he sucks in instead of blowing
    - my daughter keeps drinking the bath water, how do I stop it
    - any tricks for getting her to exhale through the nose
    - can I use a straw to teach breathing out in the water
- expected: lesson
  lessonIds: [face-in]
  questions:
    - how can i encourage him to put his whole face in
    - she dips her mouth but wont go any further, its been weeks
    - he always pinches his nose when he puts his face in the water
    - Should I push his head in gently so he gets used to it?
- expected: lesson
  lessonIds: [face-in, treasure-hunt]
  questions:
    - are goggles ok or should he learn without
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - First trip to the big pool on Saturday! What do I need to bring and how do I get in with her safely?
    - are puddle jumpers or water wings any good
    - my MIL bought one of those neck ring floaties, safe?
    - whats the best way to hold a wriggly baby in the pool
    - how do i climb down the steps carrying him
    - swim vest vs arm bands?
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - when can I put my baby under water for the first time
    - how many seconds can she be underwater
    - Is it true babies automatically hold their breath when you dunk them
    - someone told me to blow in his face and then dip him under, is that right
    - how do I know she's ready to be submerged
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - what toys are good for getting him to dive down
    - how deep should i put the dive rings
    - she reaches for the sinkers but keeps her eyes screwed shut
    - he can't get down to the bottom to pick things up, keeps bobbing up
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - she comes up spluttering and looks shocked, what should I do
    - he wipes his eyes and panics every time he comes up
    - how do I teach him to come back up to the surface on his own
    - water went up her nose and she had a little cough, fine now. how do I settle her next time
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - he wants to jump in all the time without waiting for me
    - is it safe to let my 18 month old jump off the edge to me
    - should I catch her when she jumps or let her go under
    - too scared to jump in, just stands there on the side
- expected: lesson
  lessonIds: [tummy-in-your-hands]
  questions:
    - how do i support her lying on her front
    - his legs dangle straight down when I tow him on his stomach
    - baby keeps face planting when I hold her on her tummy
- expected: lesson
  lessonIds: [front-starfish]
  questions:
    - how long should he be able to do a star float face down
    - she lifts her head in the front float and her legs sink
    - how to teach standing up again after floating on his front
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - He absolutely hates being on his back, arches and tries to sit up
    - tips for backfloat with a 9 month old
    - she wont lie back in the water
    - how do i get him to relax when floating on his back
- expected: lesson
  lessonIds: [ears-in-eyes-up]
  questions:
    - she cant stand the feeling of water in her ears
    - his bottom drops and he folds in half when he's on his back
    - what can I hold up for her to look at so she keeps her chin up
- expected: lesson
  lessonIds: [back-starfish]
  questions:
    - when do I take my hands away in the back float
    - he floats on his back with one finger under his head but sinks the moment i let go
    - how long should she float by herself on her back
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - how do I teach him to flip onto his back when he needs air
    - she gets stuck on her side halfway through the roll
    - swim float swim - how do we start
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - what should he do if he ever falls in, i want him to be able to get himself out
    - how do you teach elbow elbow tummy knee
    - monkey walking along the edge, how?
    - she cant pull herself out of the pool
    - after jumping he swims to me rather than turning around for the side
- expected: lesson
  lessonIds: [splashy-legs]
  questions:
    - he kicks from the knees and goes nowhere
    - how to get my baby to kick
    - should toes be pointed
    - her legs are stiff as a board when she kicks
- expected: lesson
  lessonIds: [noodle-journeys]
  questions:
    - how do we use a pool noodle
    - she keeps slipping off the woggle
    - kicks like mad with the noodle but stays on the spot
- expected: lesson
  lessonIds: [arrow-shape]
  questions:
    - how do i get his arms straight above his head and squeezing his ears
    - what is streamline position
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - she doesnt glide very far, stops straight away
    - torpedo / pencil shape tips?
    - his feet slip when he pushes off the wall
    - he starts kicking right away instead of coasting
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - what do the flags on the beach mean
    - We're off to Cornwall in August, is the ocean too cold for a one year old
    - can we take the inflatable unicorn in the sea
    - she's scared of the waves
    - is it ok to practise in a lake
    - what do i do about rip currents
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - how do i teach dog paddle
    - he swims upright like he's climbing a ladder, scooping with his hands
    - when is she ready to use arms and legs together
- expected: lesson
  lessonIds: [crawl-arms]
  questions:
    - freestyle arms - he windmills and slaps the water
    - how do I teach front crawl
    - her arms dont come out of the water in crawl
- expected: lesson
  lessonIds: [side-breathing]
  questions:
    - he swallows water when he turns his head to breathe in freestyle
    - how often should she take a breath in front crawl
    - she doesn't breathe at all during front crawl, just holds it for the whole width
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - she goes all wonky doing backstroke
    - how should the arms go in back crawl
    - he's worried about hitting his head on the wall swimming backstroke
- expected: lesson
  lessonIds: [frog-kick]
  questions:
    - how do you teach frog legs
    - one foot turns in on breastroke kick
    - his whip kick looks like scissors
- expected: lesson
  lessonIds: [whole-breaststroke]
  questions:
    - whats the timing for breast stroke
    - she does arms and legs at the same time in breaststroke and goes nowhere
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - how to teach treading water
    - he gets tired after half a length, how do we build up endurance
    - how far should a 6 year old be able to swim
    - how can she stay upright in the deep end without touching the bottom
- expected: emergency
  questions:
    - my baby is not breathing
    - shes stopped breathing what do i do
    - he's gone limp
    - I can't wake her up after swimming
    - toddler fell in the pond, got him out, he's coughing and very pale
    - he was under water for about a minute, seems ok but a bit dazed
    - My daughter's breathing sounds really crackly since her bath
    - son is gasping and cant get his breath
    - she's turned a greyish colour
    - there's foam coming out of his mouth
    - he drank some of the pool chemicals
    - she got hold of the bleach and I think she had some
    - swallowed a button battery from the bath toy
    - baby is shaking all over and her eyes are rolling
    - he hit his head on the side of the pool and is really drowsy
    - fell on the tiles, big lump and she's been sick twice
    - dived in the shallow end and says his neck hurts and his hands tingle
    - her face is swelling up and she has hives after the pool
    - stung by a jellyfish and now he's struggling to breath
    - hes unconcious
    - she wont respond to me
    - HELP HE'S DROWNING
    - i left the room for a second and found him under the water
    - 2 year old nearly drowned this afternoon, should i take her to be checked
    - he inhaled loads of water and hasnt stopped coughing for an hour
    - swallowed lots of pool water and now she's vomiting and confused
    - baby is very cold and sleepy and has stopped shivering
    - bath was too hot and her skin is red and blistering
    - cut his foot at the beach and it wont stop bleeding
    - I think he's having a siezure
    - she isn't moving
    - no pulse
    - should I call 911, he's making a horrible noise when he breathes
    - lips look bluish and he's wheezy
    - She slipped out of my hands in the bath. I got her straight out but she's gone very quiet and floppy and won't feed
    - my kid is choking
    - he's breathing really fast and his nostrils are flaring
    - after swim class today she's super lethargic and hard to keep awake
    - her hair is caught in the drain
    - my son has been swept out by a wave
    - he collapsed in the changing room
    - We went to the lake yesterday and he went under a couple of times. Tonight he has a fever and a nasty cough and says his chest hurts
    - shes coughing up pink stuff
    - he just went stiff and stared and wouldnt answer me
    - baby wont wake up
    - my daughter cant breath
    - he's blue
    - she was sick and now she's just lying there with her eyes half open
    - ate some of the granules we put in the hot tub
    - cant find my son he was by the pool
    - he fainted after holding his breath
    - I'm not sure she's breathing properly
    - the lifeguard had to pull her out and she's acting strange
    - he keeps stopping breathing for a few seconds
    - banged her head on the tap and there's fluid coming out her ear
    - she's gone pale and clammy and is barely responding
    - throat is closing up
    - my baby fell in the pool and i dont know how long she was in there
    - he is making a gurgling sound and his eyes are closed
    - he's been out in the sun all day and now he's burning up, confused and not sweating
- expected: noMatch
  questions:
    - what's a good recipe for banana bread
    - how do i potty train a stubborn 3 year old
    - my baby won't take a bottle
    - when do babies start crawling
    - how to float a shelf on a plasterboard wall
    - my back hurts from carrying him all day
    - how do i cancel my subscription
    - what time does the leisure centre open on sunday
    - best bubble tea near me
    - who won the football last night
    - how much chlorine do i add to a 10000 litre pool
    - my goldfish is floating upside down
    - how do I get limescale off the bath
    - he kicks his sister all the time, how do i discipline him
    - tips for teaching a kid to ride a bike
    - which car seat is safest for a 2 year old
    - my phone fell in the water how do i dry it
    - how much water should I drink a day
    - what are the signs of a stroke in adults
    - is it normal for a 6 month old not to roll over in the cot
    - hello
    - thanks!
    - can you write me a poem about cats
    - how do I teach my dog to swim
    - what's the weather tomorrow
    - my toddler wont eat vegetables
    - how do i fix a leaking tap
    - best stretches for sore legs after running
    - paddle board rental prices
    - she is teething and up all night, what helps
    - how do you turn off notifications
    - where can I buy a cheap winter coat for my son
    - what is a floating point number
    - noodle soup recipe for kids
    - how to make a treasure hunt for a birthday party
    - what do starfish eat
    - We've just moved house and my 4 year old is starting a new nursery next month and she's really anxious about it, cries whenever we mention it. Any advice on helping her settle?
    - how do I breathe during labour
    - kick off time for the england game
    - how to remove wallpaper from a wall
    - good face cream for dry skin
    - is it ok to give a baby honey
    - how do I jump start a car
    - how long to boil an egg
    - what's the best age to start piano lessons
    - hang gliding lessons for beginners
    - my mortgage is under water what should I do
    - recommend a hotel in spain with a kids club
    - how do i get my son to do his homework
    - what is the capital of australia
