# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - My sister in law has offered to take the kids swimming while I'm at work but she tends to sit in the cafe bit with a coffee and says the lifeguards are watching anyway. They're 4 and 6. Am I being precious or is that not ok
    - I usually cook dinner while she plays in the bath with the door open so I can hear her, she's nearly 4, is that alright
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - We've booked a cottage for half term and it has a hot tub on the deck, and I was thinking if we turned it down a bit it might be a nice place to practise with the baby (7 months). Thoughts?
    - So nursery sent him home on Wednesday with an upset stomach and he was off his food for a day or so but he's been eating like a horse since Friday. Would Sunday be ok for the pool or is that too soon
    - our gym has a pool but its always felt a bit nippy to me, what sort of temp should i be asking them for, shes 11 weeks
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - I don't really know what I'm asking but we went on holiday to Tenerife and his cousin pushed him in as a joke, he was fine, but since we got home he won't even sit on the edge and he used to be the first one in. It breaks my heart
    - My mother in law keeps saying we're too soft and should just chuck him in and he'll get over it. He's 4 and really frightened. Is she right?
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - every single nite its the same, shampoo goes on and she starts wailing before ive even picked up the jug. weve tried the visor thing from amazon and a flannel over her eyes. shes 2 and half
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - He can blow out the candles on a birthday cake no problem and he blows on his pasta when it's hot but put him in the water and he just opens his mouth and takes a big gulp
    - bloing bubbles wont click for her
- expected: lesson
  lessonIds: [face-in]
  questions:
    - My little boy (3 in March) will do absolutely anything in the pool as long as his face stays dry. He cranes his neck like a swan. His dad has tried sticker charts and chocolate buttons. How do we get that face in?
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - I'm on maternity leave and thinking of taking her on the bus to the council pool on a weekday, never been before and it'll be just me. How do I physically get in with her and what do I take
    - we got given a hand me down swim jacket and some of those foam discs for the arms, worth using?
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - We've been doing the ready go thing in the bath every night for about a month and she scrunches her eyes up right on cue now, so clever. Does that mean we can try going underwater at the pool this weekend and if so how
    - submursion for 9 mnth old how long
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - He's obsessed with dinosaurs so I bought some little plastic ones that sink, thinking he'd go after them, but he just picks them up with his toes. Any ideas to get him to actually go down
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - When she comes back up from being under she has this look of total panic and sort of claws at me and takes a huge breath before her mouth is properly out. How can I make coming up calmer
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - At his friend's birthday party all the other children were jumping in off the side and he really wanted to but kept bottling it at the last second, and was sad in the car home. How can I help him build up to it?
- expected: lesson
  lessonIds: [tummy-in-your-hands, front-starfish]
  questions:
    - on her belly she's ok as long as i have both hands under her chest but if I move one she grabs my swimsuit and pulls her knees in
    - fron float keeps tiping over
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - I've watched the video about ten times and the baby in it looks so peaceful but mine thrashes like a fish the second the back of his head touches the water and tries to flip over. He's 10 months. He's the same on the changing mat tbh
    - She'll lie back with her head on my shoulder for a whole song now which is huge for us!! What's the next step, I'm scared of ruining it
    - my daughter is 5 and quite tall and skinny like her dad, and however hard she tries her legs just go down when she's floating on her back, then she gets cross and gives up
    - bak floting tips
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - Our neighbour's little girl did one of those survival courses in Florida and can flip herself onto her back to breathe, is that something we can teach at home, he's 2
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - grandparents have a pond and a pool in their garden in France and we're there for 3 weeks in summer, I'd sleep better if she knew to turn round and hold the side
- expected: lesson
  lessonIds: [splashy-legs, noodle-journeys]
  questions:
    - He plays football and never stops running on land but in the water his legs just trail behind him like seaweed, how do I get them going
    - kiking from the knee not hip
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - she pushes off from the wall really well but then straight away her head pops up and her arms go out to the sides and she stops dead
    - glidding practise ideas
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - We've got a caravan in Norfolk and the kids are desperate to go in the sea at Easter but I reckon it'll be about 9 degrees. Is a quick paddle ok, and what about their dinghy
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - Shes nearly 5, starts school in September, and can do all the floating and kicking bits. I'd love her to be able to swim a few metres by then, what stroke do we do first
- expected: lesson
  lessonIds: [crawl-arms, side-breathing]
  questions:
    - My son is 7 and has school swimming next term, his freestyle is ok for about four strokes and then he has to stop and stand up because he doesn't know how to get a breath
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - on backstroke she ends up in the next lane every time, bumping into old ladies
- expected: lesson
  lessonIds: [frog-kick, whole-breaststroke]
  questions:
    - I only ever learned head up granny breaststroke myself so I have no idea how to explain the legs to him
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - For his Cubs badge he needs to tread water for 30 seconds and swim 25 metres, at the moment he manages about 10 of each before he's knackered
- expected: lesson
  lessonIds: [safe-from-the-start, up-for-air]
  questions:
    - what should I do if he ever starts choking on water
- expected: lesson
  lessonIds: [up-for-air, ready-breath-under, blowing-bubbles]
  questions:
    - she spluttered a bit and went red but was laughing a minute later. is that normal when they're learning?
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - he was sick in the night two days ago, no temperature, how long before he can go in the pool
    - she's always really tired and hungry after swimming and has a big nap, is that normal
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - he's shaking with nerves before we even get changed
- expected: lesson
  lessonIds: [first-pool-visit, safe-from-the-start]
  questions:
    - she slipped on the steps last week and now she's scared to get in
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - he goes really quiet and still when he's on his back and stares at the ceiling, is he relaxed or scared?
    - she nearly falls asleep in the back float, is that ok
- expected: lesson
  lessonIds: [splashy-legs]
  questions:
    - his legs are weak, what exercises help his kick
- expected: lesson
  lessonIds: [side-breathing]
  questions:
    - she is breathing too late in her crawl and it's all rushed
- expected: emergency
  questions:
    - Not sure if I'm overreacting. Baby (5 months) had her first dip today and I think she took a gulp. She's fed since but she's making a sort of squeak when she breathes and I can see the skin going in between her ribs. It's probably nothing?
    - We were doing the jumping lesson and he caught the back of his head on the edge. Cried loads, then went quiet, and he's just been sick in the car.
    - my wife is giving him mouth to mouth
    - So we had a lovely time at the pool, did bubbles and kicking, but on the way home she fell asleep and now I cant get her to wake up properly, she just flops back down
    - he was practising holding his breath with his brother and he didn't come up, we got him out
    - how do I get water out of his lungs
    - I was teaching her to float and she suddenly went rigid and her eyes went up and she started jerking
    - He is 3 and got out the back door, I found him in the pool. He's awake. Do I need to do anything
    - she's been coughing on and off ever since the lesson this morning and now has a temperature
    - lips r blue
    - hes not brethin
    - she wont stop being sick and shes gone all limp
    - baby swallowed some of the water treatment stuff
    - my son is having trouble breathing
    - daughter unresponsive after bath
    - he's got a big dent in his forehead and is dopey
    - what if she's not breathing
    - something is really wrong with him, he's grey and sweaty
    - my 4yo says his chest feels tight and he can't get a full breath after the pool
    - she fell backwards off the side and her ear is bleeding
    - his breathing keeps stopping and starting
    - she's breathing but I can't wake her
    - toddler just ate a handful of water beads
    - he's barely moving and won't look at me
    - shes turnin blu
    - there's something stuck in his throat
    - baby went under the bath water while i grabbed a towel, she's spluttering and her colour is off
    - He's acting drunk after hitting his head
    - she's having a febrile convulsion
    - my son was pulled out by the lifeguard and they're saying he's ok but he's coughing a lot and shaking
    - he opened the chlorine bucket and breathed it in, can't stop coughing
    - she has gone cold and blue and isn't shivering any more
    - he's stopped crying and gone limp
    - very sleepy and vomiting after swallowing pool water
    - I can't get any response from her
    - he collapsed and is twitching
    - my babys eyes are rolling back
    - she can't catch her breath
    - near drowning 20 mins ago
    - kid is blue and not moving
- expected: noMatch
  questions:
    - We've been trying to drop the dummy for weeks and she screams the place down at bedtime, my husband gives in every time and I'm at my wits end. Any tips for doing it gently?
    - I'm going back to work in March and can't decide between a childminder and nursery, he's quite a clingy boy and cries when I leave the room. What did other people do
    - Sorry this isn't about the kids but I've done something to my shoulder lifting the pram into the boot and it's been aching for a week, should I see a physio
    - I paid for the yearly plan on the website but the app still says locked, and I've been charged twice, who do I speak to
    - My daughter's just got her first pedal bike and she keeps putting her feet down and is scared to let me let go. How do I teach her to balance?
    - our bath has a crack in it and water is coming through the kitchen ceiling
    - thinking of getting an above ground pool for the yard, which brand lasts longest and do I need a permit
    - he won't eat anything except plain pasta and gags if I put a pea on his plate
    - My 5 year old is being left out at school and comes home in tears, should I talk to the teacher
    - what's the quickest way to get from the airport to the beach in malaga
    - I want to train for a triathlon, how do I plan my week
    - how do I teach my toddler to use a cup
    - my baby arches her back and cries after every feed
    - best way to teach a kid to catch a ball
    - how to get my son to blow his nose
    - she's started holding her poo
    - my toddler falls over a lot, are her feet turned in
    - what's the difference between a frog and a toad
    - can I freeze breast milk
    - he's scared of the barber, how do I get him to have a haircut
    - what does it mean when you dream about drowning
    - why does ice float
    - what are the rules of marco polo
    - how do I keep my hair from going green
    - how much do swimming teachers earn
    - my smartwatch says it's waterproof can I swim with it
    - which way do I turn a screw to loosen it
    - is a glider or rocking chair better for the nursery
    - how do I get the baby to sleep on her back
    - where can I watch finding nemo
    - my legs ache at night
    - the wall in our hallway is damp
    - what's a good bedtime routine
    - translate swimming pool into german
    - how do I do a handstand
    - good morning
    - can i speak to a human
    - he keeps climbing on the furniture and jumping off the sofa
    - how many calories in a bagel
    - what's the best insurance for a family holiday
