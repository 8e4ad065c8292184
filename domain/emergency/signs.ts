import { BARELY, CHILD, COLOUR, compilePattern, NOT, SUBJECT, VOMITING } from './patterns';

const BREATHING = compilePattern(
  `(${NOT}|${BARELY}|no|stop*|quit)( (seem|seems|appear|to|be|been|really|even|still|started|start)){0,4} breath(e|ing)?`,
  `(${NOT}|if|whether) (sure|think|tell|know|see|feel|hear|find) ~ (breathing|breaths?|pulse|heartbeat)`,
  `${NOT} (tell|sure|know) (if|whether) ~ breathing`,
  `(struggl*|fighting|trouble|difficult*|labou?ring|straining|working ~ hard|hard time|effort) ~ (breath*|air)`,
  `(cannot|not) (seem to )?(catch*|get*|tak(e|ing|en)) (his|her|their|a|any|enough)( \\w+)? (breath|air)`,
  'breath(ing|s|es)? ~ (labou?red|shallow*|rapid*|irregular*|noisy|noisily|raspy|rattl*|crackl*|gurgl*|strange*|weird*|funny|odd|oddly|ragged|erratic*|abnormal*|stopp(ed|ing)|stops|whistl*|squeak*)',
  'breathing ~ (fast|faster|quick*|heavy|heavily|hard|slow*|wrong|worse|wet|off|not (right|normal))',
  '(labou?red|shallow|rapid|fast|irregular|noisy|raspy|rattl*|crackl*|gurgl*|strange|weird|funny|heavy|ragged) breath(ing|s)',
  '(noises?|sounds?|whistl*|rattl*|crackl*|gurgl*|squeak*|hurts|pauses|gaps) (\\w+ ){0,2}(when|with|as|while|every|each|to|between|in) ~ breath*',
  'gasping|gasps? for (air|breath)|wheez*|stridor|grunting|short(ness)? of breath|asthma attack',
  '(ribs?|ribcage|chest|tummy|stomach|belly|neck|throat|skin) ~ (suck*|cav(e|es|ing)|tugg*|pulling|drawing) in|retractions?',
  '(suck*|pull*|draw*) in ~ (ribs?|ribcage)|nostrils ~ flar*',
  `chest ~ (${NOT} (mov*|ris*|going)|hurts?|pains?|tight|rattl*|crackl*|gurgl*|heaving)|(pain|tightness) in ~ chest`,
  '(no|weak|faint) (pulse|heartbeat|signs? of life)|heart ~ stopped|cardiac|heart attack',
  '(froth*|foam(ing|y)?) ~ (his |her )?(mouth|nose|lips)|(cough*|bringing|spitting|vomit*) ~ (blood|froth*|foam*)|pink (froth*|foam*)',
);

const SKIN_COLOUR = compilePattern(
  `(lips?|face|skin|mouth|tongue|gums|fingers?|fingertips|nails|body|colou?r) ~ ${COLOUR}`,
  `(lips?|face|skin|tongue) (are|is|have|has|look*|gone|went|go) ~ ${COLOUR}`,
  `${COLOUR} ~ (lips?|face|skin|mouth|tongue|gums|tinge|all over)`,
  `(turn*|go|goes|going|gone|went|look(s|ing|ed)|${SUBJECT}( is| was)?)( (a|bit|little|all|really|very|so|quite|kind|sort|of|completely|pale|cold|and)){0,4} ${COLOUR}`,
  'mottled|cyano*|white as a sheet|deathly (pale|white)',
);

const CONSCIOUSNESS = compilePattern(
  `unconscious|unresponsive|(${NOT}|${BARELY}|semi|half) (conscious|responsive|alert|awake)|(los*|out of) consciousness`,
  'pass(ed|es|ing) out|black(ed|ing) out|faint(ed|ing|s)|collaps(ed|ing)|keeled over|out cold|lifeless|motionless|coma',
  `knocked (\\w+self |him |her )?out|(is|hes|shes|looks?|be) (dead|dying)`,
  `(${NOT}|${BARELY}|stopped) (really |even |properly )?(respond*|react*|stir*|com(e|ing) (round|around))|(no|cannot get (a|any)) (response|reaction)`,
  `(${NOT}|${BARELY}|hard to|harder to|difficult to|struggling to|trouble|impossible to)( (seem|to|get|really|even|properly|fully|be|${CHILD})){0,4} (wake|waking|woken|rouse|roused|awaken)`,
  `(${NOT}|${BARELY}|struggling to) (stay*|keep*) ~ awake|(cannot|${BARELY}) keep ~ eyes open|drifting in and out`,
  `${SUBJECT}( is)? (not|${BARELY}|stopped) moving`,
  'limp|floppy|rag ?doll|lethargic|listless|delirious|disorient*|slurr*',
  'eyes ~ (roll(ed|ing)|glazed|glassy|fixed)|pupils?( \\w+){0,3} (bigger|larger|different|uneven|unequal|dilated|huge)',
);

const SEIZURE = compilePattern(
  'seizure|seizing|convuls*|(having|had|has|into) (a|an|another|some (kind|sort) of)( \\w+)? fit',
  `(${SUBJECT}|is|started|still|keeps) fitting`,
  '(jerking|twitching|shaking|spasm*) ~ (uncontrollabl*|violently|all over)|(body|started|is|hes|shes) (jerking|twitching)',
  '(stiff|rigid) ~ (jerk*|twitch*|shaking|shook|staring)|(jerk*|twitch*|shaking) ~ (stiff|rigid)',
);

const CHOKING = compilePattern(
  'choking|heimlich|back blows|(stuck|lodged|caught) (in|down) ~ (throat|windpipe|airway)',
  'cannot (cry|cough|speak|swallow|make (a|any) (sound|noise))',
);

const DROWNING = compilePattern(
  'drowned|drowning',
  `(was found|(found|finding|spotted|discovered) ${CHILD}) ~ (face ?down|underwater|floating|submerged|bottom|in the (pool|pond|water|hot tub|lake|river|canal))`,
  `(pulled|dragged|fished|got|rescued) ${CHILD} ~ (bottom|pond|canal|river)`,
  '(pulled|dragged|fished|rescued) (out of|from) ~ (pool|water|lake|sea|pond|river|canal|bath|tub)',
  `(${SUBJECT}|lying) (is |was )?(at|on) the bottom`,
  '(swept|washed|carried|dragged|blown|drifting|drifted|pulled) (out|away|off) ~ (sea|current|tide|waves?|rip|river|shore)|swept (out|away)|(caught|stuck) in ~ (rip|riptide|current)',
  '(stuck|trapped|caught|sucked|tangled) ~ (drain|filter|suction|pool cover|underwater)|through the ice',
  `cannot (find|see) ${CHILD}( [\\w.]+){0,6} (water|sea|pool|lake|river|beach|anywhere)|(${SUBJECT}|is|gone|went) missing`,
  `not (come|came) (back )?up(?= yet| again| \\.|$)|never came (back )?up|still (not come up|underwater and)`,
  '(underwater|under|submerged|face ?down) ~ (minutes?|mins?)|not (know|sure) how long ~ (under|underwater|in there|face ?down)',
  '(water|fluid) ~ (his |her )?lungs?',
);

const INJURY = compilePattern(
  'concuss*|(head|neck|spinal|spine) injury|(cracked|split|gashed|cut) ~ (head|skull|chin|forehead) open|skull',
  'cannot (move|feel) (his|her|their) (legs?|arms?|neck|head|feet|body|hands?)|paralys*|paralyz*',
  `(bleeding|blood) ~ (heav*|badly|a lot|loads|everywhere|pouring|gushing|spurting|${NOT} stop*)`,
  `${NOT} stop* ~ (bleeding|blood)|(lots?|loads|so much|pouring|gushing) (of |with )?blood|deep (cut|gash|wound)`,
  '(blood|bleeding|clear fluid) ~ (from|out of) ~ (ears?|head)',
  '(broken?|snapped|fractured|dislocated) ~ (arm|leg|neck|wrist|ankle|bone|shoulder|collarbone)|bone ~ sticking',
  '(arm|leg|wrist|ankle) ~ (broken|deformed|(wrong|funny|weird|odd) angle)',
  'scald(ed|s)?|(burn(ed|t|s)?|skin) ~ (blister*|peeling off)|burn(ed|t)( \\w+){0,5} hot|electrocut*|electric shock',
);

const ILLNESS = compilePattern(
  'anaphyla*|epi ?pen|allergic reaction|hypothermi(a|c)|heat ?stroke|sun ?stroke|meningitis|sepsis|poison(ed|ing)|overdose*',
  '(lips?|face|tongue|throat|mouth) ~ (swell*|swollen|closing|puff(ed|ing) up)|(swollen|swelling) ~ (lips?|face|tongue|throat)',
  `(rash|spots) ~ ${NOT} (fade|fading|disappear|blanch*)|non ?blanching|(fontanelle|soft spot) ~ bulging`,
  'water intoxication',
);

const INGESTION =
  '(swallow*|drank|drunk|drink*|ate|eaten|eating|bit|bitten|chew*|lick*|suck*|swig*|sip*|gulp*|mouthful|ingest*|inhal*|breathed|got into)';
const HAZARD =
  '(bleach|chemicals?|chlorine (tab*|granules|powder|puck*|gas|fumes|liquid|bottle|tub)|(liquid|of|some|the) chlorine(?! water)|pool (shock|tab*|acid)|algaecide|acid|cleaner|cleaning \\w+|detergent|disinfectant|descaler|batter(y|ies)|magnets?|pills?|tablets|medicines?|medication|poison|fumes|(laundry|dishwasher|washing) (pod*|tab*|capsule*)|water beads?|orbeez|(essential|bath|baby) oil|coin|glass)';

const POISONING = compilePattern(
  `${INGESTION}( (?!water)\\w+){0,6} ${HAZARD}`,
  `${HAZARD}( [\\w.]+){0,8} (in(to)? (his|her|their) (mouth|eyes?)|${INGESTION} (some|it|one|them|a bit))`,
);

const CALL_FOR_HELP = compilePattern(
  'cpr|resus*|mouth to mouth|(chest )?compressions|rescue breaths|defib*|ambulance|paramedics?',
  '(call*|ring*|dial*|phon(e|ed|ing)) ~ (999|911|112|000|emergency)|(an|its|medical) emergency|emergency (room|help)|^emergency',
  '(go|going|take|taking|rush*|drive|need*) ~ (hospital|the er|urgent care)',
);

/** Each of these is an emergency by itself. */
export const CRITICAL_SIGNS = [
  BREATHING,
  SKIN_COLOUR,
  CONSCIOUSNESS,
  SEIZURE,
  CHOKING,
  DROWNING,
  INJURY,
  ILLNESS,
  POISONING,
  CALL_FOR_HELP,
];

const WATER_INCIDENT = compilePattern(
  '(went|gone|slipp*|slid|fell|fallen|was|been|being|going|got|dropped|pulled|held|knocked|sank|tipped|toppled|rolled) ~ (under|underwater)',
  '(fell|fallen|fall|falling|slipp*|toppled|tumbled|dropped) ~ (in|into)',
  '(swallow*|inhal*|breath(ed|ing) in|gulp*|drank|drunk|took (in|on)|chok*|aspirat*|mouthfuls?|lungful)( \\w+){0,5} (water|seawater|bathwater|pool|sea|bath)',
  `(pulled|fished|dragged|got|lifted) ${CHILD} out|lifeguard|rescued|submer*|dunk*|face ?down|sank|wrong way|scare|incident|accident`,
  '(after|since|from|following) ~ (swim*|pool|bath|lesson|class|sea|beach|lake|dip|water|session)',
  '(swim*|swam|pool|bath|lesson|beach|lake) ~ (earlier|today|this (morning|afternoon|evening)|ago|yesterday)',
);

const ALTERED_STATE = [
  'drowsy|dazed|confused|groggy|woozy|vacant|spaced out|out of it|glazed|unsteady|stumbling|staggering',
  '(very|really|so|unusually|extremely|super|abnormally|oddly|weirdly|strangely|too|all|now|more|and|is|hes|shes|seems) (sleepy|pale|weak)',
  '(unusually|extremely|abnormally|oddly|weirdly|strangely) (tired|quiet|irritable)|(keeps|kept) (falling asleep|nodding off|dozing)',
  '(not|seem)( (quite|really|been|acting|seem|like|behaving)){0,4} (himself|herself|themselves)|not (seem|look|acting|behaving|looking) (right|normal*|well)',
  '(acting|behaving|seems) ~ (strange*|weird*|odd*|funny|different*|off)|not making sense|somethings? ~ (wrong|not right)',
];

const AFTER_WATER_SYMPTOM = compilePattern(
  ...ALTERED_STATE,
  `(keeps?|kept|still|${NOT} stop*|${NOT} quit|constant*|persistent*|continu*|non ?stop|been|bad|wet|barking|hacking|nasty)( (on|a|has|got|having)){0,4} cough*`,
  `cough* (\\w+ ){0,4}(since|hours?|all (day|night|evening|afternoon|morning)|non ?stop|constantly|worse|${NOT} (stop*|go*|settl*)|fever|temperature)`,
  `(keeps?|kept|still|${NOT} stop*|repeated*|now|started|been|is|hes|shes|and) ~ (vomiting|puking|throwing up|being sick)`,
  `${VOMITING} ~ (twice|times|again|repeatedly|since)|sick (twice|again|\\w+ times)`,
  '(dry|secondary|delayed) drown*|breathless|panting|puffy',
);

const HEAD_IMPACT = compilePattern(
  '(hit|hits|bang*|bump*|knock*|smack*|whack*|crack*|bash*|struck|slam*|smash*|hurt|landed|fell|blow|kicked|cut) ~ (of (his|her) )?(head|forehead|temple|neck)',
  '(head|forehead) ~ (hit|bump|bang*|knock|smack*)|head ?first|(fell|slipped) ~ (tiles?|concrete|steps|deck|poolside|floor)|dived? ~ shallow',
);

const AFTER_IMPACT_SYMPTOM = compilePattern(
  ...ALTERED_STATE,
  VOMITING,
  'sleepy|asleep|wants to sleep|dizzy|wobbly|headache|blood|bleeding|dent|numb|tingl*|blurr*|seeing double|inconsolable',
  `neck ~ (hurts?|pain*|sore)|${NOT} (walk*|stand*|remember|focus*|stop (cry*|scream*)|mov*|talk*)|(huge|big|massive|soft|large) (lump|swelling|egg|bump)`,
);

const COLD_OR_HEAT = compilePattern(
  'cold|freezing|icy|shiver*|overheat*|hot tub|(in|from) the (sun|heat)|fever',
);
const STING = compilePattern('stung|sting|bitten|jellyfish|hives|welts');

/** A context and a symptom that are an emergency when both appear, in any order. */
export const COMBINED_SIGNS: [context: RegExp, symptom: RegExp][] = [
  [WATER_INCIDENT, AFTER_WATER_SYMPTOM],
  [HEAD_IMPACT, AFTER_IMPACT_SYMPTOM],
  [COLD_OR_HEAT, compilePattern(...ALTERED_STATE, 'stopped (shivering|sweating)|stiff neck')],
  [STING, compilePattern(...ALTERED_STATE, VOMITING, 'swelling|swollen|dizzy|all over|hoarse')],
  [
    compilePattern('face ?down|underwater|pulled ~ out|fell in*'),
    compilePattern(`(not|stopped) (moving|crying or)`),
  ],
];
