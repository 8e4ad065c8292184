# Model-written and model-labelled. Ask was tuned on these questions.
- expected: lesson
  lessonIds: [safe-from-the-start]
  questions:
    - honest question, how bad is it if i check my phone while the kids are in the paddling pool
    - Do I need to be touching him the whole time or is it ok to just be nearby?
    - what would i actually do if she slipped under
    - any rules for keeping a toddler safe around grandma's backyard pool
    - Is dry drowning a real thing? I saw a video on facebook and now I can't sleep
- expected: lesson
  lessonIds: [safe-from-the-start, warm-well-and-ready]
  questions:
    - Is 8 weeks too early to begin?
- expected: lesson
  lessonIds: [warm-well-and-ready]
  questions:
    - how warm does the water need to b for a newborn
    - She pooped in the pool last time, mortifying. how do I stop that happening
    - do reusable swim nappies work or should I use disposables
    - my little one has eczema, will the chlorine make it worse
    - He's had grommets put in, can he still do the lessons
    - whats the best time of day to take them, before or after nap?
    - how many times a week should we be going
    - he had a temperature yesterday but seems better, can we go to the pool
    - our apartment pool is about 82F, ok for an infant?
    - baby gets cold really quickly, would a wetsuit help
- expected: lesson
  lessonIds: [at-your-childs-pace]
  questions:
    - She's 3 and just sits on the steps and won't come in. I don't want to force it but we've been 5 times now
    - I can't swim myself, can I still teach him?
    - ever since he slipped in the tub a month ago he's petrified of water
    - How do I build her confidence?
    - he cried the whole lesson today and I feel like a terrible mum
    - should i bribe him with sweets to get in the water
    - we had 2 months off over winter and she's forgotten everything and is frightened again
- expected: lesson
  lessonIds: [trickles-and-cues]
  questions:
    - washing his hair is a nightmare, he hates water running down his face
    - how much water do I pour and how often
    - do i say ready go every single time
    - she gasps when I trickle water on her forehead, is that normal
    - getting a 4 month old used to water on the face
- expected: lesson
  lessonIds: [blowing-bubbles]
  questions:
    - At what age can they blow bubbles? mine is 10 months and has no clue
    - he licks the water like a dog
    - games for teaching blowing
    - She can do mouth bubbles but not nose ones
    - why do they need to breathe out underwater
- expected: lesson
  lessonIds: [face-in]
  questions:
    - my 3 y/o flat out refuses to put her face in the water
    - he'll put his face in in the bath but not at the pool
    - how long should he keep his face in for
    - she rubs her eyes after every dip
- expected: lesson
  lessonIds: [first-pool-visit]
  questions:
    - what should I pack for baby's first swim
    - taking her on my own, how do i get in and out of the pool with a baby
    - the pool is so loud and he gets overwhelmed
    - My son has been in floaties for 2 years and won't swim without them
    - is a life jacket better than arm bands
    - Are those inflatable baby seats ok to use?
    - different ways of holding baby in the water?
- expected: lesson
  lessonIds: [ready-breath-under]
  questions:
    - I'm nervous about the first dunk, how exactly do i do it
    - how many dips under is too many for an 8 month old
    - she wont put her head under
    - does the dive reflex wear off
    - Is it cruel to submerse a baby who can't tell you no
    - how deep can a 3 year old go under water
- expected: lesson
  lessonIds: [treasure-hunt]
  questions:
    - games to get her to open her eyes under the water
    - he says the chlorine stings his eyes
    - my son wants to see how long he can hold his breath, are competitions ok?
    - picking up things from the pool floor - how do we start
- expected: lesson
  lessonIds: [up-for-air]
  questions:
    - when he pops up he breathes in too early and gets a mouthful
    - how do you teach bobbing
    - she goes under fine but doesn't try to get back to the top
    - he coughs a bit when he comes up but is smiling after, no vomiting or anything
- expected: lesson
  lessonIds: [jump-and-pop-up]
  questions:
    - how do we progress from sitting entries to standing jumps
    - my daughter has zero fear and just throws herself in
    - water shoots up his nose when he jumps
    - can he dive in head first yet
- expected: lesson
  lessonIds: [tummy-in-your-hands]
  questions:
    - she curls up in a ball when I try to lay her on her tummy in the water
    - can we practice the tummy position in the bathtub
    - at what point can i hold him flat on his belly, he's 5 months
- expected: lesson
  lessonIds: [front-starfish]
  questions:
    - his feet sink when he floats face down
    - she panics trying to get upright after the front star
    - how do i teach the dead mans float
- expected: lesson
  lessonIds: [head-on-your-shoulder, ears-in-eyes-up, back-starfish]
  questions:
    - Floating on her back is a total no go. She's fine on her front, she'll kick and splash, but as soon as I turn her to face the ceiling she goes rigid and screams
    - back floating help
    - my baby used to lie on his back happily but since he learned to sit he fights it
    - how do i suport his head when hes floting on his back
    - can we practise lying back in the bath
- expected: lesson
  lessonIds: [ears-in-eyes-up]
  questions:
    - water gets stuck in his ears afterwards, how do I get it out
    - she keeps looking at her toes in the back float
    - would ear plugs help him lie back
- expected: lesson
  lessonIds: [back-starfish]
  questions:
    - my son is really skinny and his legs always sink on his back
    - how to go from supported to floating alone
    - how does she get up from a back float
- expected: lesson
  lessonIds: [roll-to-breathe]
  questions:
    - he rolls too far and ends up face down again
    - why teach rolling instead of lifting the head for a breath
    - turning from belly to back, any land exercises?
- expected: lesson
  lessonIds: [back-to-the-wall]
  questions:
    - how do I teach her to grab the side
    - should we practise with clothes on?
    - I've seen videos where they throw the baby in to see if they can save themselves, should I do that
    - he's not strong enough to climb out without the ladder
- expected: lesson
  lessonIds: [splashy-legs]
  questions:
    - my baby doesn't kick at all just hangs there
    - she kicks both legs together like a frog, should I correct it
    - fun games for leg kicks
    - his kick is all splash and bent knees
- expected: lesson
  lessonIds: [noodle-journeys]
  questions:
    - where does the noodle go, under arms or round the back
    - he goes backwards when he kicks lol
    - when can we move on to a kick board
- expected: lesson
  lessonIds: [arrow-shape]
  questions:
    - she bends like a banana in the arrow
    - his arms are too short to put one hand on top of the other
- expected: lesson
  lessonIds: [arrow-shape, push-and-glide]
  questions:
    - how do we start gliding
    - he shoots down to the bottom when he pushes off
    - how far should she be able to glide
    - she veers off to one side after the push off
- expected: lesson
  lessonIds: [push-and-glide, arrow-shape, splashy-legs]
  questions:
    - when do we add kicking to the glide
- expected: lesson
  lessonIds: [at-the-seaside]
  questions:
    - Can my 4 month old go in the ocean on vacation?
    - a wave knocked him over and now he doesnt want to go back in
    - what should she wear at the beach
    - he swims fine in the pool, will he be ok in the sea
    - is river swimming safe for little ones
- expected: lesson
  lessonIds: [doggy-paddle]
  questions:
    - what's the first stroke I should teach
    - she forgets to kick as soon as her arms start going
    - doggie paddle is really frantic and he goes vertical
- expected: lesson
  lessonIds: [crawl-arms]
  questions:
    - what is the catch up drill
    - he snakes from side to side in freestyle
    - do the elbows need to be bent in front crawl
- expected: lesson
  lessonIds: [side-breathing]
  questions:
    - teaching breathing to the side
    - should she learn to breathe on both sides
    - he runs out of air after three strokes and stands up
- expected: lesson
  lessonIds: [backstroke]
  questions:
    - his hips drop as soon as he starts the arms on his back
    - thumb or pinky first in back stroke
    - water splashes on her face in backstroke and she stops
- expected: lesson
  lessonIds: [frog-kick]
  questions:
    - how do i get her to turn her feet out
    - what's a screw kick
    - breaststroke legs are a mess, bum keeps popping up
- expected: lesson
  lessonIds: [whole-breaststroke]
  questions:
    - when does he breathe in breaststroke
    - her breaststroke pull goes all the way to her hips
- expected: lesson
  lessonIds: [treading-water-and-distance]
  questions:
    - how long should a 7yo be able to tread water
    - he's worried about the deep end
    - she gets cramp in her foot when swimming
    - working up to 25m, any plan?
    - what is sculling
    - he's out of breath after one width, how to improve fitness
- expected: emergency
  questions:
    - She is not breathin please help
    - baby went under and now isn't crying or moving
    - my son's lips are purple and he won't talk to me
    - hes breathing but wont open his eyes or answer
    - we got her out of the pool and she's throwing up water and can barely stand
    - my 3yo was at the bottom of the pool, my husband is doing compressions
    - he seems to be having trouble catching his breath since we left the pool
    - She took in a lot of water at her lesson at 10 and now at 3pm she's really sleepy and not interested in anything, is that just tiredness?
    - coughing non stop since bath time and she sounds wet and rattly
    - son slipped running round the pool, smacked the back of his head and now doesn't know where he is
    - baby rolled off the changing table at the pool onto the floor and is vomiting
    - there's blood pouring from his chin
    - her arm is bent the wrong way, she fell off the slide
    - he put a chlorine puck in his mouth
    - my toddler drank bubble bath and is being sick and drowsy
    - strong chemical smell at the pool and now both kids are coughing and can't breathe properly
    - his whole body is jerking
    - she's convulsing
    - first ever fit, lasted 2 mins, now asleep
    - hes got a grape stuck and is going red and cant make a noise
    - baby gagging and turning blue
    - wasp sting at the lido, her tongue looks big and she's drooling
    - she has a purple rash that doesn't go away with the glass and a high fever
    - he's ice cold, blue and barely awake after the sea
    - My daughter is unresponsive
    - kid not waking up
    - she just dropped to the floor and her eyes are shut
    - i can't get him to wake up from his nap after he swallowed all that water this morning
    - my baby stoped breathing for a bit but started again
    - he is breathing weird
    - breathing is really laboured
    - her tummy is going in and out really fast and she's grunting
    - toddler was face down in the bath when i came back
    - he drownd
    - child pulled from lake, what do i do
    - son is caught in a current and I cant reach him
    - She was underwater maybe 30 seconds before I noticed. She's awake and crying. What should I do?
    - he's like a ragdoll
    - her head is lolling and she can't focus on me
    - need an ambulance
    - is this an emergency? he's coughing and his chest is pulling in
    - he got a shock from the pool light
    - she's burnt her legs in the hot bath water
    - my son cannot feel his legs after jumping in
    - he has asthma and his inhaler isn't working
    - I think she's swallowed a coin and she's drooling and coughing
    - baby is gray and not feeding after swim
    - he keeps vomiting after swimming
    - she's really drowsy and her speech is funny
    - hes not responsive and i cant find a heartbeat
    - shes chocking
    - my son is fighting for air
    - daughter blacked out underwater
    - he won't stop coughing and he's gone a funny colour
    - went under at the party, now 4 hrs later has a temp and is breathing quick
    - my baby's gone all stiff and her back is arched and she's not looking at me
    - his eyes rolled to the back of his head
    - i dropped her in the bath and she hit her head, she's gone quiet and sleepy
    - can't tell if he's breathing
    - she's not coming round
- expected: noMatch
  questions:
    - my 2 year old keeps climbing out of his cot
    - how do i get my baby to do tummy time on the mat without crying
    - she's scared of the dark, any tips
    - he won't let me brush his teeth
    - how do I get my toddler to drink more water
    - what's the best swimming pool heater
    - how do you play 8 ball pool
    - my pool water has gone green
    - how do I make giant bubbles for the garden
    - where did Michael Phelps learn to swim
    - what should i make for dinner tonight
    - the video won't load on my ipad
    - how can I change my email address
    - can I get a refund
    - how long can breast milk stay out of the fridge
    - baby has nappy rash what cream is best
    - my daughter holds her breath when she has a tantrum at the supermarket
    - what temperature should the nursery be at night
    - how do I teach my son to tie his shoes
    - best running shoes for flat feet
    - how to do a forward roll in gymnastics
    - I keep getting floaters in my eyes
    - what's a good name for a boy
    - is the sea level really rising
    - how deep is the pacific ocean
    - my kitchen sink is blocked
    - tell me a joke
    - are you a robot
    - qwertyuiop
    - how to lose belly fat
    - what is the best way to learn guitar
    - How do I stop my puppy jumping up at people?
    - my car won't turn over
    - we're planning a pub crawl for my brother's stag do, ideas?
    - how do i draw an arrow in powerpoint
    - my teenager won't talk to me
    - what age do kids start school in scotland
    - what can I use instead of eggs in pancakes
    - how do i get chewing gum out of hair
    - does my 5 year old need glasses, he squints at the telly
    - how do I wash a down jacket
    - my wife and I keep arguing about money
    - how do frogs breathe
    - bath to bristol train times
    - what's 15% of 80
    - I've been feeling really low since the baby was born and I'm not sleeping, is there anyone I can talk to
    - how many ounces should a 3 month old be having
    - ideas for a rainy day with a toddler
    - how to kick a football properly
    - when should my baby start walking
    - which sunscreen is best for my tattoo
    - can you recommend a good book for a six year old
    - how does a boat float
    - how to clean bath toys that have gone mouldy
    - my son keeps hitting other children at the park
