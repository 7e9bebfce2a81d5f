- subject: Hanging the squid
  participants: [theo, noor, sam]
  messages:
    - from: theo
      at: -1d 13:10
      text: The squid is finished and she is enormous. Can we hang her on {{ weekday(3) }}?
    - from: sam
      at: -1d 13:26
      text: Yes, if the roof beam agrees.
    - from: noor
      to: [theo, sam]
      cc: [callum]
      at: -110m
      text: Adding Callum, who has met the beam.
    - from: callum
      to: [noor, theo, sam]
      at: -96m
      text: It’ll hold three squid. I’ll bring the hoist.
    - from: noor
      to: [sam]
      at: -88m
      unread: true
      text: Psst, that’s Theo’s birthday. Cake?

- subject: Opening night
  participants: [ines, ben, amara, sam]
  messages:
    - from: ines
      at: -3d 11:00
      text: 180 people have said yes. The room holds 120. Ideas?
    - from: ben
      at: -3d 11:18
      text: The fire officer’s idea is 120.
    - from: sam
      at: -3d 11:31
      text: Three “dives” of 60, twenty minutes apart, with a ship’s bell?
    - from: amara
      at: -3d 12:04
      text: I own a ship’s bell. Don’t ask.

- subject: Studio lunch
  participants: [juno, noor, theo, sam]
  messages:
    - from: juno
      at: -6d 11:40
      text: Dumplings or the falafel boat?
    - from: theo
      at: -6d 11:42
      text: The boat has sailed. Literally, it’s in Bath this week.
    - from: noor
      at: -6d 11:43
      text: Dumplings it is 🥟

- subject: '[makers] Labels that can be read in the dark'
  list: makers
  messages:
    - from: sam
      at: -4d 09:05
      text: Has anyone made labels readable at 5 lux without lighting up the whole room?
    - from: ravi
      at: -4d 10:47
      text: Light text on black, 24 point or more, lit from behind. Test them on someone over seventy.
    - from: eleni
      at: -3d 19:20
      text: We used edge-lit acrylic for our shipwreck gallery. Sand the edges or you get stripes.
    - from: otto
      at: -2d 07:55
      text: Old e-readers, front light at minimum. Forty of them, six years, not one failure.
