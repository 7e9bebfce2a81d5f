- subject: Lunch
  participants: [mum, sam]
  messages:
    - from: mum
      at: -1d 10:05
      text: Are you still coming on {{ weekday(6) }}? Your father has bought a pasta machine.
    - from: sam
      at: -1d 12:40
      text: Wouldn’t miss it. Shall I bring anything?
    - from: mum
      at: -33m
      unread: true
      text: Pasta, just in case x

- subject: Swim tomorrow?
  participants: [idris, bea, sam]
  messages:
    - from: idris
      at: -170m
      text: High tide is at 7:10 and the water is “refreshing”.
    - from: bea
      at: -162m
      text: Last time you said that I couldn’t say my own name.
    - from: sam
      at: -150m
      text: I’m in. I’ll bring the big flask.

- subject: View from the hut
  participants: [cleo, sam]
  messages:
    - from: cleo
      at: -2d 18:15
      text: Nine hours uphill for this. Worth every blister.
      attachments: [sunrise.png, last-light.png]
    - from: sam
      at: -2d 18:28
      text: Wow. Next year I’m coming with you.
    - from: cleo
      at: -1d 06:50
      text: I have that in writing now.

- subject: Four walks that end at a bakery
  participants: [slowmiles, sam]
  messages:
    - { from: slowmiles, at: -3d 08:00, newsletter: slow-miles-19 }

- subject: Your ladder
  participants: [idris, sam]
  mailbox: Archive
  messages:
    - from: idris
      at: -40d 17:20
      text: I have had your ladder for a year today. We’re having a small party for it.
