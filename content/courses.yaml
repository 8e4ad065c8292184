# The courses, in order. Each one's lessons are in lessons/<id>/.
# A course without a price is available by subscription only.
- id: bath-beginnings
  stage: water-confidence
  title: Bath beginnings
  price: { amount: 19, currency: EUR }
- id: under-and-up
  stage: water-confidence
  title: Under and up
  price: { amount: 24, currency: EUR }
- id: floating
  stage: self-reliance
  title: Floating
  price: { amount: 24, currency: EUR }
- id: moving-to-safety
  stage: self-reliance
  title: Moving to safety
  price: { amount: 29, currency: EUR }
- id: crawl-and-backstroke
  stage: swimming-strokes
  title: Crawl and backstroke
  price: { amount: 24, currency: EUR }
- id: breaststroke-and-stamina
  stage: swimming-strokes
  title: Breaststroke and stamina
  price: { amount: 19, currency: EUR }
