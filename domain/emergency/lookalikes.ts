import { BARELY, CHILD, COLOUR, compilePattern, NOT } from './patterns';

const STROKE = '(crawl|freestyle|strokes?|breaststroke|backstroke|paddl*|lengths?|widths?|laps?)';
const HAZARD = '(drown*|chok*|hypothermia|water intoxication|heat ?stroke)';

/** Phrases that contain a sign's words and mean something else. They are removed before signs are matched. */
export const LOOKALIKES = [
  // Breathing as a swimming skill.
  compilePattern(
    `${NOT} breath(e|ing) (when|while|as) (he|she|they) (roll*|turn*|swim*|kick*|does|do|glid*|paddl*)`,
    `breath(e|es|ing)? (out(?! of)|(to|on|from) ~ sides?|sideways|through ~ (nose|mouth)|bilateral*|every \\w+ strokes?)`,
    `breath(e|es|ing)? ~ (in|during|for|on|doing|with|between) ~ ${STROKE}`,
    `${STROKE} ~ breath(e|ing)|(side|bilateral|rhythmic) breathing|breath(ing)? (technique|timing|pattern|rhythm|control|hold*|drills?|exercises?)`,
    `tak(e|es|ing) a (\\w+ )?breath (before|first|when|on)|hold* (his |her |their |the |a )?breath`,
    '(roll*|turn*|lift*|rais*)( \\w+){0,4} (to|and|for a) breathe?|(see|hear|feel) ~ breathing out',
    `stop(s|ped|ping)? to breathe`,
  ),
  // Relaxed limbs and technique.
  compilePattern(
    '(floppy|limp) (ankles?|feet|foot|legs?|wrists?|arms?|hands?|kicks?|hat|hair|disk|toy|ears|fish|noodle|lettuce)',
    '(ankles?|feet|foot|wrists?|toes|knees|hair)( (be|are|is|go|too|so|nice|and|stay|look|very|really|loose)){0,4} (floppy|limp)',
    '(loose|relaxed|soft|nice) (and |or )?(floppy|limp)|(floppy|limp) (and |or )?(loose|relaxed|straight|stiff)',
    `(should|meant to|supposed to) ~ (be|go|stay) (floppy|limp)|(legs|arms) (go|are|just go|hang) (floppy|limp)`,
    `(not|${BARELY}) (move|moving) (at all )?(forwards?|anywhere|along|through|much when|(his|her|their) (legs|arms|feet)|on|up|past)`,
    `(respond*|react*) (well )?to ~ (cues?|signal|words?|songs?|instructions?|count*|games?|praise|emails?|messages?|texts?)`,
    '(arms?|legs?|float|shape|starfish|glide|arrow|streamline|pool|tent|tower) ~ collaps*',
  ),
  // Coloured things.
  compilePattern(
    `${COLOUR} (\\w+ )?(float*|noodle|woggle|toys?|ducks?|goggles|hat|cap|towel|cup|ball|rings?|armbands?|costume|swimsuit|flags?|board|kickboard|mat|nappy|bead|paint|dye|cheese|screen|hair|sky|whale|shirt|dress|light)`,
    `(water|pool|hair|sky|screen|bath|tiles?|paint|sea) (has |is |keeps )?(turn*|go*|went|look*) (\\w+ )?${COLOUR}`,
    'out of the blue|blue murder|breaks my heart|heart failure|(until|till) ~ blue in the face|(feel*|baby) blues?',
  ),
  // Idioms.
  compilePattern(
    'drown* (in|under) (?!(the |a |our |his |her |my )?(\\w+ )?(pool|bath*|tub|sea|water|lake|pond|river|ocean|canal))\\w+|drown* out',
    '(fit|fits) of (the )?(giggles|laughter|temper|rage)|(hissy|giggling|laughing|screaming|crying) fit|fit (when|whenever|every time|if|about|over)',
    '(passed out|collapsed|out cold) (in ~ (car|buggy|pram|stroller|cot|crib|giggles|laughter)|laughing|asleep|on the (sofa|couch))',
    '(dead|dying) (to|for|keen|set|easy|scared|chuffed|proud|good|tired)|(battery|phone|car|laptop|plant|lawn) is (dead|dying)',
    '(phone|tablet|laptop|app|screen|computer|printer|video|remote|website|tv|ipad|boss|landlord|coach) ~ (unresponsive|not respond*)',
    'choking (hazard|risk)s?|food poisoning|emergency (fund|plumber|contact|exit|stop)s?',
  ),
  // Prevention and general knowledge.
  compilePattern(
    `(prevent*|avoid*|reduc*|risks?|chances?|danger|protect*|safe from|fear|phobia|nightmares?|dream*|signs?|symptoms?|statistics|read*|heard|warning*) ~ ${HAZARD}`,
    `(stop|keep|save) ${CHILD} (from )?${HAZARD}|(scared|afraid|terrified|frightened|anxious|worr*|paranoid) (of|about) ~ ${HAZARD}`,
    `what (is|are|does) (dry |secondary |delayed )?${HAZARD}|is (dry|secondary|delayed) drowning|drown* (proof*|prevention|risk)`,
    '(i|husband|wife|partner|mum|mom|dad) (nearly|almost) drowned|(nearly|almost) drowned (as a|when i)',
    '(learn*|course in|class in|trained in) ~ cpr|cpr (course|class*|training|certif*)',
    '(signs?|counts as|recogni[sz]e|spot) ~ (an )?emergency',
    'under (\\w+ )?(months?|years?|weeks?)',
  ),
];

/** Matches the end of the text before a sign when that text denies the sign, as in "no cough or". */
export const DENIAL = new RegExp(
  `\\b(no|${NOT}|without|nor|nothing like)( (any|been|being|be|go|gone|got|get|have|had|a|an|signs?|of|at|all|really|even|actually|seem|look|turn|like|very|ever|\\w+( \\w+)? or)){0,4} $`,
);
