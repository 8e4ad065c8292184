import { BARELY, CHILD, COLOUR, compilePattern, NOT } from './patterns';

const STROKE = '(crawl|freestyle|strokes?|breaststroke|backstroke|dog(gy|gie)? paddle)';
const HAZARD = '((dry |secondary |delayed )?drown*|chok*|hypothermia|water intoxication|heat ?stroke)';

/**
 * Phrases that contain a sign's words and mean something else. They are removed before signs are matched,
 * so each must be narrow: a gap in one can remove a real sign.
 */
export const LOOKALIKES = [
  // Breathing as a swimming skill.
  compilePattern(
    `${NOT} breath(e|ing) (when|while|as) (he|she|they) (rolls|turns|swims|kicks|does|glides|paddles)`,
    'breath(e|es|ing)? (out(?! of)|(to|on|from) (the|one|both|his|her) sides?|sideways|through ~ (nose|mouth)|bilateral*)',
    `(?!stopped )\\w+ breath(e|es|ing)? (at all |properly |too \\w+ )?(in|during|for|on|doing|with|between) ~ ${STROKE}`,
    `(${STROKE}|side|bilateral|rhythmic) breathing|breath(ing)? (technique|timing|control|hold*|drills?|exercises?)`,
    'tak(e|es|ing) a (\\w+ )?breath (before|first|when|on)|hold* (his |her |their |the |a )?breath',
    '(roll*|turn*|lift*|rais*)( (his|her|their|whole|head|over|onto|on|back|the|side|to|up|round)){0,5} (to|and|for a) breathe?',
    'stop(s|ped|ping)? to breathe|stops breathing and holds',
  ),
  // Relaxed limbs and technique.
  compilePattern(
    '(floppy|limp) (ankles?|feet|foot|wrists?|kicks?|hat|hair|disk|toy|ears|fish|noodle|starfish)',
    '(ankles?|feet|foot|wrists?|toes|knees|hair)( (be|are|is|go|too|so|nice|and|stay|look|very|really|loose)){0,4} (floppy|limp)',
    '(loose|relaxed|nice) (and |or )?(floppy|limp)|(floppy|limp) ((and |or )?(loose|relaxed)|or (straight|stiff))',
    '(should|meant to|supposed to) ~ (be|go|stay) (floppy|limp)|(legs|arms) (go|are|just go|hang) (floppy|limp) (when|while)',
    `(not|${BARELY}) (move|moving) (at all )?(forwards?|anywhere|along|through|much when|(his|her|their) (legs|feet)|on the (noodle|woggle))`,
    '(respond*|react*) (well )?to ~ (cues?|signal|songs?|games?|praise|emails?|messages?|texts?)',
    'open* (his|her|their) eyes (underwater|in the (water|pool|bath))|stiff as a (board|plank)',
    '(arms|float|shape|starfish|glide|arrow|streamline) (keeps? |just )?collaps*',
  ),
  // Coloured things.
  compilePattern(
    `${COLOUR} (foam |rubber |swim* |plastic |bath |dive |pool )?(floats?|noodle|woggle|toys?|ducks?|goggles|hat|cap|towel|cup|ball|rings?(?! a?round)|armbands?|costume|swimsuit|flags?|board|kickboard|mat|nappy|bead|paint|dye|cheese|screen|hair|sky|whale|shirt|dress)`,
    'out of the blue|blue murder|(until|till) ~ blue in the face|feel* blue|baby blues',
  ),
  // Idioms.
  compilePattern(
    'drown* (in|under) ~ (laundry|washing|work|debt|bills|emails?|paperwork|toys|admin|chores|housework|homework|advice|information|stuff|clutter|mess)|drown* out',
    '(fit|fits) of (the )?(giggles|laughter|temper|rage)|(hissy|giggling|laughing|screaming|crying) fit',
    '(has|have|throw*|threw|pitch*) a fit (when|whenever|every time|if|about|over)',
    '(passed out|collapsed) (in (giggles|laughter)|laughing|asleep)|breaks my heart|giving me ~ heart (failure|attack)',
    '(dead|dying) (to|for|keen|set|easy|scared|chuffed|proud|good|tired)|(battery|phone|car|laptop|plant|lawn) is (dead|dying)',
    '(phone|tablet|laptop|app|screen|computer|printer|video|remote|website|tv|ipad|boss|landlord|coach) (is |has gone )?(unresponsive|not respond*)',
    'choking (hazard|risk)s?|food poisoning|emergency (fund|plumber|contact|exit|stop)s?',
  ),
  // Prevention and general knowledge.
  compilePattern(
    `(prevent*|avoid*|reduc*|risks? of|chances? of|danger of|protect*|safe from|fear of|phobia|statistics) ~ ${HAZARD}`,
    `(read*|heard|hear*|nightmares?|dream*|stories|scared|afraid|terrified|frightened|anxious|worr*|paranoid) (of|about) ~ ${HAZARD}`,
    `(the|warning|what) (signs?|symptoms?) (of|for) ${HAZARD}|(stop|keep) ${CHILD} (from )?${HAZARD}`,
    `what (is|are|does) ${HAZARD}|is (dry|secondary|delayed) drowning (a |really )?(real|thing|myth|something)`,
    'can (a |an )?(child|baby|toddler|kid|they|children|babies) drown|drown* (proof*|prevention|risk)',
    'i (nearly|almost) drowned|(nearly|almost) drowned (as a|when i)',
    '(learn*|course in|class in|trained in) ~ cpr|cpr (course|class*|training|certif*)',
    '(signs?|counts as|recogni[sz]e|spot) ~ (an )?emergency',
    'under (\\w+ )?(months?|years?|weeks?)',
  ),
];

/** Matches the end of the text before a sign when that text denies the sign, as in "no cough or". */
export const DENIAL = new RegExp(
  `\\b(no|${NOT}|without|nor|nothing like)( (any|been|being|be|go|gone|got|get|have|had|a|an|signs?|of|at|all|really|even|actually|seem|look|turn|like|very|ever|\\w+( \\w+)? or)){0,4} $`,
);
