- subject: The island that is only there at low tide
  participants: [tidelines, sam]
  messages:
    - { from: tidelines, at: -8d 07:00, newsletter: tidelines-47 }
- subject: Why the sea glows on warm nights
  participants: [tidelines, sam]
  messages:
    - { from: tidelines, at: -205m, unread: true, newsletter: tidelines-48 }
- subject: Three shapes and a very good orange
  participants: [offcuts, studio]
  messages:
    - { from: offcuts, at: -1d 08:30, newsletter: offcuts-112 }
- subject: Your beans are on their way
  participants: [roastery, sam]
  messages:
    - { from: roastery, at: -5d 07:48, newsletter: kiln-receipt }

- subject: Your crossing on {{ weekday(5) }}
  participants: [ferry, sam]
  messages:
    - from: ferry
      at: -1d 12:15
      text: You’re booked on the 08:40 to Gull Island with one bicycle. Your ticket is attached.
      attachments: [ferry-ticket.pdf]
- subject: Delivered to your safe place
  participants: [parcel, sam]
  messages:
    - from: parcel
      at: -4d 13:37
      text: We left your parcel behind the large papier-mâché tentacle.
- subject: Your reservation is ready
  participants: [library, sam]
  messages:
    - from: library
      at: -9d 10:00
      text: “Winning Chess Endings” is waiting at the front desk. We’ll keep it for two weeks.
- subject: Your talk is confirmed
  participants: [conference, studio]
  messages:
    - from: conference
      at: -11d 15:00
      text: “Turn the Lights Off” is on the main stage, straight after lunch. We have warned the audience.
