walk-through:
  title: Walk-through in the dark
  start: +2d 16:00
  minutes: 60
  location: Harbour Museum, lower gallery
  notes: Meet at the loading bay. No torches.
