import { parseWordList, splitWords, stemWord } from './words';

/** Words of subjects that parents ask about besides swimming. A word that the course uses is disregarded. */
const OTHER_SUBJECTS = {
  food: `recipe cook bake oven boil fry roast grill dinner breakfast dessert cake biscuit cookie bread pasta rice pizza
    chicken beef pork lamb bacon egg cheese sauce vegetable veg veggies fruit coffee tea beer wine cocktail vodka soda
    restaurant takeaway ingredient flour sugar honey peanut chocolate sandwich salad curry ramen gum smoothie calories`,
  childcare: `potty toilet wean puree formula teething tooth dummy pacifier colic reflux cot crib bedtime sleep
    swaddle pram buggy stroller highchair nursery daycare preschool childminder babysitter nanny homework maths math
    spelling phonics handwriting tutor exam bully discipline biting naughty picky fussy speech lice nits constipated
    bedwetting playdate pregnant pregnancy labour labor contractions birth christening baptism santa halloween school park
    playground supermarket dark monsters nightmare thumb ounces solids shoes laces glasses coat alphabet`,
  adultHealth: `diet workout gym yoga pilates abs dumbbell muscles adults weight treadmill marathon jog acne wrinkle makeup mascara serum
    perfume tattoo haircut dye botox menopause migraine arthritis sciatica physio dentist cholesterol diabetes
    hangover insomnia snore dose dosage calpol paracetamol ibuprofen tylenol vitamin elderly grandad`,
  home: `plumber plumbing boiler mould mold limescale grout caulk sealant unblock clog descale stain laundry
    dishwasher fridge freezer kettle microwave vacuum hoover wallpaper plaster plasterboard drywall screwdriver
    install renovate remodel diy kitchen bedroom garage loft basement sofa mattress curtain furniture radiator
    lawn compost weed houseplant cactus tomato pump filter ph algae liner skimmer litre liter gallon landlord tenant
    heater heating shelf tiling garden mouldy moldy blocked paint ants`,
  money: `price cost cheap cheapest discount voucher coupon refund buy sell rent rental hire pay payment bill invoice
    tax loan mortgage debt bank credit insurance pension invest stock shares crypto bitcoin currency salary budget
    savings business job career interview resume cv boss colleague office maternity lawyer divorce custody`,
  technology: `subscription subscribe cancel password login account email notification app update download wifi
    internet bluetooth laptop computer tablet ipad iphone android printer keyboard software website browser code
    python javascript css html excel spreadsheet powerpoint pdf router database algorithm server microsoft windows google netflix youtube
    instagram facebook tiktok xbox playstation nintendo minecraft fortnite roblox tv charger camera`,
  travel: `car truck van tyre tire petrol diesel mot driving parking traffic bus flight airline airport passport visa
    hotel airbnb resort luggage cruise ferry ticket postcode opening scooter stabilisers motorbike`,
  pastimes: `football soccer rugby cricket tennis golf basketball baseball hockey netball snooker billiards darts chess
    poker karate judo boxing ballet gymnastics trampoline skate skateboard ski snowboard kayak canoe scuba fishing
    olympics league score piano guitar violin drum lyrics movie film novel poem joke essay knit crochet sew origami
    lego craft wedding gift`,
  nature: `dog puppy cat kitten hamster rabbit horse pony goldfish aquarium tank vet pet labrador bird shark whale
    dolphin octopus turtle tadpole species planet moon galaxy weather forecast`,
  knowledge: `capital president election government politics war history population translate french spanish german
    equation physics chemistry horoscope lottery news invented record olympic
    famous fastest biggest largest deepest world`,
};

/** Phrases in which the course's own words mean something else. */
const OTHER_SUBJECT_PHRASES = `tummy time, nappy rash, diaper rash, play mat, start crawling, learn to crawl, start walking,
  learn to walk, baby crawl, babies crawl, pub crawl, crawl space, ride a bike, ride a bicycle, balance bike, pedal bike, first bike, use a cup, open cup, sippy cup, blow his nose, blow her nose,
  after every feed, at night, get rid of, car seat,
  take a bottle, own bottle, for a walk, who sang, bottle feed, drink more, drinking enough, to drink, tap water, bottled water, sparkling water, water bill,
  water bottle, water polo, water birth, sea level, sea salt, sea bass, pool table, play pool, ball pool, car pool,
  pool cue, pool cover, pool party, build a pool, clean a pool, gene pool, bath bomb, bubble bath, bubble tea, bubble wrap,
  hang gliding, kick off, kick boxing, jump start, jump rope, floating point, face cream, face paint, face mask, belly fat,
  back pain, lower back, leg day, forward roll, spring roll, sausage roll, toilet roll, kitchen sink, heat wave,
  have a stroke, of a stroke, paddle board, instant noodles, my back, my phone, dead sea, cover letter, packed lunch, to read, screen time, what time does, stop hitting, keeps hitting`;

const OTHER_SUBJECT_STEMS = new Set(Object.values(OTHER_SUBJECTS).flatMap(parseWordList).map(stemWord));
const OTHER_SUBJECT_STEM_PHRASES = OTHER_SUBJECT_PHRASES.split(',').map((phrase) =>
  joinStems(splitWords(phrase)),
);

function joinStems(words: string[]): string {
  return ` ${words.map(stemWord).join(' ')} `;
}

/** Counts the mentions of other subjects in `words`. Single words count only among `unknownStems`. */
export function countOtherSubjects(words: string[], unknownStems: string[]): number {
  const text = joinStems(words);
  return (
    unknownStems.filter((stem) => OTHER_SUBJECT_STEMS.has(stem)).length +
    OTHER_SUBJECT_STEM_PHRASES.filter((phrase) => text.includes(phrase)).length
  );
}
