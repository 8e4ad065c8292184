# Each list holds words and phrases that Ask treats as equal. Write each word once: endings such as
# -s, -ed and -ing are ignored, and so are "a", "the", "his", "her" and the like inside a phrase.
# Ask also takes these words as a sign that a question is about the course.

# Places and equipment
- [bath, bathtub, tub, bathtime, bathe, bathwater]
- [pool, swimming baths, local baths, public baths, leisure centre, leisure center, lido, ymca, rec center]
- [sea, ocean, seaside, beach, coast, seawater, salt water, shore, open water, wild swimming]
- [lake, river, loch, reservoir, creek, lagoon]
- [wave, surf, swell]
- [rip current, riptide, undertow, tide]
- [sun cream, sunscreen, suncream, sunblock, spf, sunburn, rash vest, rash guard]
- [wall, edge, poolside, ledge, rail, gutter, side of pool, to the side, off the side, on the side]
- [hot tub, jacuzzi, spa, whirlpool, sauna]
- [bath seat, bath chair, bath support, bath ring]
- [nappy, diaper, pull ups, swim pants, little swimmers]
- [wetsuit, wet suit, neoprene, swimsuit, costume, cossie, trunks, bathing suit, swimwear, wear]
- [armband, arm band, water wings, floatie, floaty, puddle jumper, swim vest, float vest, float suit, swim jacket,
   arm floats, rubber ring, swim ring, swim seat, float seat, inflatable, flotation, floatation, floatation device, flotation device, swim aid, floating aid, buoyancy aid, arm discs, lilo]
- [neck float, neck ring]
- [life jacket, lifejacket, life vest, pfd]
- [noodle, woggle]
- [kickboard, kick board, board, foam float]
- [goggles, mask]
- [sinking toy, dive ring, dive stick, diving toy, dive toy, sinker, sinky, sinkies, treasure, fetch, retrieve,
   pick up, off the bottom, from the bottom, to the bottom, dive down, swim down]
- [swimming cap, swim cap, swim hat, headband, ear band, earplug, ear plug]
- [flannel, washcloth, face cloth, wipe face]
- [cup, jug, beaker, watering can]
- [pack, bring with, what to bring, need to bring, need to take, swim bag]
- [first visit, first trip, first swim, first pool, first time at, first time to, first time swimming]
- [noisy, loud, echo, busy, crowded, overwhelm, overstimulated]
- [entry, enter pool, get into pool, get in and out, get in safely, get in with, climb down, ladder]
- [two holds, side hold, way to hold, way of holding, hold baby, carry baby, how to hold]

# Safety and health
- [supervise, supervision, watcher, unattended, unsupervised, leave alone, leave in bath, keep an eye, nip out, pop out,
   step out, step away, leave room, how close, stay close, lifeguard, nearby, close enough, watch baby,
   be touching, in with him, in with her, in water with, in trouble, door open, next room, another room, on own in bath, alone, watch both, watch them, on duty, keep safe, left alone, turn my back]
- [brother, sister, sibling, older child, eldest, oldest, twins, two kids, two children]
- [drown, drown proof, drownproof, water safe, water safety, secondary drowning, dry drowning]
- [emergency, symptom, watch for, look out for, warning signs, danger signs, red flags, first aid, cpr, rescue breaths]
- [temperature, temp, degrees, celsius, fahrenheit, how warm, how hot, how cold, warm enough, too hot, heated, thermometer]
- [cold, chilly, freezing, shiver, goosebumps, teeth chatter]
- [ill, illness, sick, unwell, poorly, fever, runny nose, snotty, had a cough, has a cough, got a cough, bit of a cough, sniffles, a cold, virus, flu, chickenpox, chicken pox,
   antibiotics, infection, conjunctivitis]
- [diarrhoea, diarrhea, the runs, tummy bug, stomach bug, sickness bug, stomach flu, upset tummy, upset stomach, gastro,
   norovirus, loose stools]
- [vaccination, vaccine, vaccinated, jabs, shots, immunisation, immunization, imms, injections]
- [eczema, dry skin, sensitive skin, rash, itchy, moisturise, moisturize]
- [grommets, ear tubes]
- [poo, poop, pooh, soil]
- [feed, meal, eat, lunch, milk, breastfeed, bottle, hungry]
- [nap, naptime, time of day, sleepy, overtired, if shes tired, if hes tired]
- [session, how long in, stay in water, stay in pool, stay in bath, stay in for, be in for, how long can baby,
   minutes, mins, half an hour, duration, too long]
- [how often, once a week, twice a week, times a week, per week, every day, daily, regular practice]
- [any age, what age, how old, how young, how early, too young, too early, newborn, weeks old, old enough]

# Feelings
- [fear, scared, afraid, frightened, fright, terrified, petrified, nervous, nerves, anxious, anxiety, phobia, wary, timid, spooked, worried,
   panic, freak out, traumatised, traumatized, bad experience]
- [cry, tears, scream, meltdown, tantrum, upset, sob, howl, wail, hysterical, distressed, whinge]
- [hate, dislike, refuse, wont get in, wont even get in, wont go in, wont come in, wont go near, resist, cant stand, doesnt like, not keen, protest]
- [cling, clingy, koala, limpet, death grip, grip my neck, grab my neck, round my neck, around my neck, wont let go]
- [setback, used to be, pushed him in, pushed her in, doing so well, doing well, doing brilliantly, doing great, step back, steps forward, forgotten everything, regress, regression, used to love, used to like, loved it, gone off, suddenly, lost confidence, plateau]
- [compare, other children, other kids, falling behind, he behind, she behind, slow progress, no progress, pace, timetable, too fast for,
   too much too soon, going too fast, take it slow]
- [force, push through, pressure, insist, bribe, rush him, rush her]
- [confidence, confident, brave, courage, shy, cautious, reluctant, hesitant, sensory, autistic]
- [cannot swim, cant swim, non swimmer, weak swimmer, never learned to swim]
- [tense, stiff, rigid]
- [relax, calm, settle, soothe, reassure, comfort]
- [tired, tire, exhausted, worn out, knackered, puffed, out of steam, fatigue]

# The body
- [tummy, belly, stomach, on front, onto front, prone, face down, dead mans float, front float, front starfish]
- [on back, onto back, to back, his back, her back, their back, back float, back starfish, lie back, lean back, tip back, tilt back, tip backwards,
   lean backwards, lie backwards, recline, supine, face up, belly up, tummy up, head back, look at ceiling,
   back of head]
- [hips, bum, butt, backside, booty, his bottom, her bottom, their bottom]
- [foot, toe, ankle]
- [ears in, ears under, ears wet, wet ears, water in ears, ears go under, cover ears, ears get wet, ears underwater]
- [lift head, raise head, head up, head high, crane, sit up, pop head up, stick head]
- [sink, drop, sag, dangle, droop, hang down, drag]
- [upright, vertical]
- [fold, jackknife, crunch, v shape]

# Skills
- [trickle, pour, sprinkle, drip, rinse, shower, hair wash, wash hair, water on face, wet face, face wet, water over head,
   water in eyes, splash face, splash in face, splashed in face, water on head]
- [cue, signal, ready go, key word, trigger word, command, phrase]
- [bubble, blow, exhale, breathe out, hum, motorboat, raspberries]
- [swallow, drink, gulp, sip, lick, suck in, slurp, mouthful, guzzle, mouth open, open mouth, lap up]
- [face in, face into, dip face, put face, whole face, face under, head in, nose in, chin in, put eyes in]
- [up nose, hold nose, pinch nose, nose sting, nose clip, through nose]
- [submerge, submersion, dunk, duck under, go under, underwater, under water, head under, dip under, put under,
   take under, immerse, immersion]
- [hold breath, breath hold, breath control, reflex]
- [contest, competition, compete, challenge, see how long]
- [open eyes, eyes open, eyes shut, eyes closed, close eyes, shut eyes]
- [resurface, surfacing, come up, come back up, pop up, pop back up, get back up, rise, up for air, to the surface, to the top, bob,
   stay under, kick up, push up, swim up, come to the top]
- [splutter, sputter, choke, cough, gag, gasp]
- [jump, leap, hop in, cannonball, launch, humpty dumpty, plunge]
- [fearless, no fear, zero fear, throw herself in, throw himself in, daredevil, reckless, without warning, without waiting]
- [starfish, star, star shape, spread out]
- [let go, hands away, hand away, support away, release, unsupported, unaided, unassisted, independently, without support,
   less support, less help, by himself, by herself, on own]
- [stand up, feet down, feet back down, get upright, regain feet, plant feet]
- [roll, rollover, flip, rotate, turn over, front to back, tummy to back, belly to back]
- [turn round, turn around, turn back, spin round, spin around, back to wall, back to side, back to edge, u turn]
- [climb out, pull out, pull himself, pull herself, get himself out, get herself out, get out of pool, exit, haul, clamber,
   elbow elbow]
- [fall in, fall into, self rescue, survival, save themselves, isr, throw in, life saving, save himself, save herself, clothes on, in clothes, clothed]
- [monkey walk, crab walk, spider walk, shimmy, shuffle, hand over hand]
- [hold on, grab, grip, hang on]
- [kick, flutter, leg action, use legs, move legs]
- [bicycle, bike, cycle, pedal, bend knees, bent knees, knees bend, from knees, running legs]
- [go nowhere, on the spot, not moving, doesnt move, go anywhere, get anywhere, move anywhere, move forward, stationary,
   in one place, propel]
- [streamline, arrow, torpedo, pencil, rocket, superman, superhero, missile, head between arms, arms by ears,
   squeeze ears, arms together, hands together, arms overhead, arms above head]
- [glide, coasting, push off, push from wall]
- [crooked, wonky, veer, zigzag, zig zag, sideways, straight line, off course, diagonal, in circles]
- [doggy paddle, dog paddle, doggie paddle, puppy paddle, front paddle, paddle arms, scoop, first stroke,
   first real swim, start swimming, actually swim, arms and legs together, combine arms]
- [crawl, front crawl, freestyle, free style, overarm]
- [side breathing, breathe to side, breathe on side, turn head, bilateral, rotary breathing, breathe sideways]
- [backstroke, back stroke, back crawl, swim on back]
- [breaststroke, breast stroke]
- [frog kick, frog legs, froggy, whip kick, breaststroke kick, breaststroke legs, screw kick, scissor]
- [apart, separate]
- [timing, coordinate, coordination, same time, sequence, rhythm, in sync]
- [tread, scull, eggbeater, egg beater, stay afloat, head above water, deep end, deep water, out of depth]
- [stamina, endurance, distance, length, lap, width, swim further, swim farther, how far, fitness]
- [out of air, out of breath]
- [drill, exercise, game, activity]
- [metre, meter, yard]
- [practise, practice]
- [straight, straighter, straighten]
- [bend, bendy, banana, arch]
