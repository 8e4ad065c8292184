# The stages of the route, in order.
- id: water-confidence
  title: Water confidence
- id: self-reliance
  title: Self-reliance
- id: swimming-strokes
  title: Swimming strokes
