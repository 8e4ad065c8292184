# The PDFs in Downloads, in order. `file` is a name in files/.
# Add `course: <course id>` to offer a file only to families with that course.
- id: starter-workbook
  kind: workbook
  title: Starter workbook
  description: A bead chart to colour in, milestones and a swim diary.
  file: starter-workbook.pdf
- id: water-games
  kind: gameGuide
  title: Eight water games
  description: One game for every bead, in the bath or the pool.
  file: water-games.pdf
