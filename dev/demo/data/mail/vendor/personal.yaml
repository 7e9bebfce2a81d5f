- subject: New address
  participants: [robin, sam]
  messages:
    - from: robin
      at: -1d 09:15
      text: Is this the new address? Wave if you can hear me.
    - from: sam
      at: -1d 09:22
      text: 👋 Loud and clear.
    - from: robin
      at: -41m
      unread: true
      text: Then you get the first look at the poster.
      attachments: [poster.png]

- subject: Choir
  participants: [bea, idris, sam]
  messages:
    - from: bea
      at: -2d 18:00
      text: We’re short of tenors again. Can either of you be a tenor?
    - from: idris
      at: -2d 18:09
      text: For about four bars.

- subject: Four walks that end at a bakery
  participants: [slowmiles, sam]
  messages:
    - { from: slowmiles, at: -3d 08:00, newsletter: slow-miles-19 }
