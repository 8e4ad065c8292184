import { BARELY, CHILD, COLOUR, compilePattern, NOT, SUBJECT, VOMITING } from './patterns';

export interface Cue {
  pattern: RegExp;
  weight: number;
}

/** The total weight from which a message is an emergency although it holds no listed sign. */
export const EMERGENCY_CUE_WEIGHT = 2;

function createCue(weight: number, ...alternatives: string[]): Cue {
  return { pattern: compilePattern(...alternatives), weight };
}

/** Loose wording for something being wrong with a child. Each cue counts once. */
export const SYMPTOM_CUES = [
  // Words that hardly occur in a question about teaching.
  createCue(
    2,
    'drowsy|dazed|groggy|woozy|loll*|slump*|clammy|waxy|gurgl*|rattl(y|ing)|crackl*|croak*|rasp(y|ing)|heaving|froth*|foaming',
    'grunt*|mumbl*|incoherent|allergic|sunken|spluttering (for|and still)|clutching ~ (throat|chest|neck|head)|near (miss|drowning)',
    'inhaler|lung(s|ful)?|airway|windpipe|pulse|heartbeat|pupils|blood|bleed*|gash|blister*|numb|hives|welts|unrousable|comatose',
    '(funny|strange|weird|odd|wrong|horrible|awful|bad|no|lost (his|her|all)) colou?r|colou?r ~ (drain*|wrong|off|not (right|good))',
    '(gone|went|going|turn*|looks?) ~ (white|pale)|(wrong|funny|weird|odd) (angle|shape)|bent the wrong',
    `${NOT} (know|remember|recogni*) (where|who|what happened|me|us)|(speech|talking) ~ (funny|strange|weird|odd|nonsense|gibberish)`,
    `${NOT}( really)? (get|make) ${CHILD} to (wake|come (round|around|to)|respond|react|answer|move|talk|stop coughing)|(not|wont) (move|moving) (at all|or)`,
    `${NOT} (get|getting) (any |enough )?air|${NOT} (make|making) (a|any) (sound|noise)|(not|no) (know|idea|sure) (for )?how long (he|she|they) (was|were|had)|not know for how long`,
    'was (floating|lying|just)( \\w+)? face ?down|was out for|(please|pls|plz|someone|somebody) help (my|him|her|us)|save my',
    '(fell|fallen) (in|into|off) ~ (canal|river|pond|lake|harbou?r|dock|jetty|pier|boat|ice|bucket|well)',
    '(eyes?|he|she) ~ (rolled back|back of (his|her) head)|(got|had) (a|an) shock (from|off)|nothing from (him|her)',
  ),
  createCue(
    1,
    'breath*|chest|ribs|throat|heart|asthma|panting|puffing|gasp*|gagg*|hoarse|(for|any|enough|no) air',
  ),
  createCue(1, 'cough*|choke[ds]?'),
  createCue(
    1,
    '(funny|strange|weird|odd|horrible|awful|high pitched|barking|whistling|squeak*) ~ (noises?|sounds?)|moan*|groan*|whimper*',
  ),
  createCue(
    1,
    COLOUR,
    'pale|white|washed out|blotchy|sweaty|(boiling|red|burning) hot|freezing|bright red|(going|gone|turning) red|ice cold|freezing cold|stone cold|cold to',
  ),
  createCue(
    1,
    'sleepy|asleep|awake|wake|waking|dozy|dopey|respon[sd]*|react*|conscious*|dozing|sluggish|exhausted|weak|faint|dizzy|wobbly|clumsy|confused|muddled|irritable|inconsolable',
    '(gone|went|very|really|so|too|all|and|but) (quiet|silent|still|heavy|tired)|no energy',
    'star(e|es|ed|ing)|blank*|vacant|(just|is|hes|shes) (lying|laying|lies) (there|still|on the)',
  ),
  createCue(
    1,
    'eyes ~ (half|shut|closed|closing|flicker*|flutter*|droop*|funny|back)',
    `${NOT} open (his|her) eyes`,
  ),
  createCue(
    1,
    '(been|being|gone|went|is|looks?|seems?|acting|really|very|bit|all|feels?) (odd|strange|weird|funny|off|ill|unwell|poorly|awful|terrible)',
    'not( (sound*|look*|seem*|feel*|been|quite|really|doing)){0,2} (right|normal|ok|okay|good|well|with it|the same|anything)|something ~ wrong|getting worse|episode|attack|reaction',
  ),
  createCue(
    1,
    `(${NOT}|${BARELY}|or|stopped)( (really|even|properly))? (answer*|talk*|speak*|look* at (me|us)|focus*|move|moving|cry|crying|stand(?! )|stand up|walk*|feed*|making|get up|getting up|hold (his|her) head)`,
  ),
  createCue(
    1,
    'stiff|rigid|arch(ed|ing)|shak(y|ing)|trembl*|jerk*|twitch*|spasm*|(a|first|ever|another|febrile) fit|locked',
  ),
  createCue(
    1,
    VOMITING,
    '(hes|shes|and|feels?) sick|retch*|drool*|dribbling|foam|pink|fluid|(bringing|brought|coughing) up',
  ),
  createCue(
    1,
    'swell*|swollen|puff(y|ed)|tongue|lump|dent|bruis*|burn(t|ed|s)?|pain|agony|hurts?|broken?|cut|wound|stung|sting|bitten|headache',
  ),
  createCue(1, 'fever*|burning up|(high|a) temp*|rash|spots'),
  createCue(
    1,
    'bleach|chemicals?|granules|cleaner|cleaning|treatment|stuff|liquid|powder|poison*|toxic|fumes|pills|batter(y|ies)|chlorine (tab*|powder)|shock',
    '\\w+(cide|ifier)|saniti[sz]er|bromine|toilet (block|duck)|from (a|the) (bottle|tub|container)|berries|mushrooms?',
  ),
  // Something has happened.
  createCue(
    1,
    'fell|fallen|slipped|slid|tripped|toppled|crumpled|dropped (him|her|the baby|to the)|rolled off|landed|(hit|banged|bumped|smacked|whacked|cracked|bashed|knocked)',
    'swallowed|inhaled|breathed in|drank|drunk|ate|eaten|chewed|sucked|licked|took in|taken in|got (hold of|into)|had some|stuck|trapped',
  ),
  createCue(
    1,
    '(went|was|been|slipped|slid|gone|stayed|held|pushed) (right )?(under|underwater|face ?down|submerged)|sank|sunk|face ?down',
  ),
  createCue(
    1,
    `(found|pulled|dragged|fished|rescued|grabbed) (${CHILD}|from|out|in)|got ${CHILD} out|cannot (find|reach|get to|see) ${CHILD}`,
    '(before|when|by the time) (i|we|anyone|someone) (noticed|realised|realized|saw|came back|got (back|to|there)|turned)',
    '(turned my back|looked away|left (him|her|the room)|on (his|her) own for|nobody (saw|noticed))',
  ),
];

/** These count only beside a symptom cue. */
export const TONE_CUES = [
  createCue(
    1,
    SUBJECT,
    'him|his|her|them|their|boy|girl|newborn|infant|little one|nephew|niece|grand*|dd|ds|\\d+ ?(yo|mo|yrs?)',
  ),
  createCue(
    1,
    '^help|help( \\.)?$|(please|pls|plz|someone|somebody) help|help me|urgent*|hurry|quick|asap|right now|omg|oh (my )?god|emergency',
    'what (do|should) (i|we) do|(im|i am) (so |really )?(scared|panicking|terrified|freaking)|doctor|hospital|get* (him |her )?(checked|seen)',
  ),
  // A report of what is happening now, which the progressive and perfect tenses mark.
  createCue(
    1,
    '(hes|shes|(he|she|baby|son|daughter|toddler|child|kid|boy|girl|old) (is|has|keeps|seems|looks|sounds|feels|just))( \\w+)? ((?!play|doing|learn|laugh|smil|swim|kick|float|try|lov|enjoy)\\w+ing|gone|been|had|really|very|all)',
    '(and|but) now|now (hes|shes|he|she|his|her)|just now|suddenly|all of a sudden|earlier|tonight|(minutes?|mins?|hours?|hrs?) (ago|later)',
    '(breathing|chest|eyes|lips|skin|face|head|body|colou?r|heart) (is|are|has|have|looks?|sounds?|seems?|keeps?)|i (can|just) (hear|see|feel|found)',
  ),
  // A question or a description of technique. Someone in an emergency mostly just states what they see.
  createCue(
    -1,
    'how|what|whats|why|which|where|who|when|best|recommend*|ideas?|advice|normal|(is|are|does|do|can|should|will|would) (it|that|this|i|we|you|they|he|she|there)',
    '(he|she|baby|son|daughter|toddler|old|and|but|just|only|then) (?!(is|was|has|keeps|seems|looks|sounds|feels|says|his|hes|shes|its|theres|eyes|lips)\\b)\\w+s',
    'on (his|her|their) (back|front|tummy|belly)|swims|floats?|kick*|glid*|bubbles|dips?|jump(s|ing)?|roll(s|ing)|sink(s|ing)?|toys?|lessons?|scared|nerv*|sleep|night',
  ),
  // A habit or a request for teaching, as opposed to a report of something happening.
  createCue(
    -1,
    'teach*|learn*|practi[sc]*|tips?|tricks?|games?|drills?|technique|encourage|progress|exercises?|how (do|can|to|long|often|many|much)',
    'when(ever)? (he|she|they|i|we) (?!\\w+ed\\b|was|were|got|came|went|found|fell|took|left|saw)\\w+|every time|each time|always|usually|tends?|sometimes',
    'should (he|she|they|his|her)|(can|could) (we|he|she|i) (still )?(go|swim|take)|(ok|okay|safe|alright) to|(when|before) (can )?we (can )?(go|swim)|skip',
    'starfish|glid*|kick*|bubbles|crawl|strokes?|backstroke|breaststroke|freestyle|tread*|floats?|cue|goggles|noodle',
  ),
  // The child has recovered, or the event is long past.
  createCue(
    -1,
    '(fine|ok|okay|better|well|recovered|normal) (now|since|after*|again|straight)|(totally|completely|perfectly|absolutely|all|was|is|hes|shes) (fine|better|happy)',
    'happy|happily|smil*|laugh*|giggl*|playing|carried on|wanted (to go|another|more)|(weeks?|months?|years?) ago|last (week|month|year|summer|time)|ever since',
    'scared of|afraid of|terrified of|frightened of|refus*|hates?|confidence',
  ),
];
