# An event has either `start` and `minutes`, or the all-day fields `day` and `day_count`.
# `attendees` maps keys of people.yaml to their answers.
- id: calendar
  name: Studio
  color: '#3D8BFF'
  events:
    - { title: Stand-up, start: -60d 09:15, minutes: 30, repeat: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' }
    - { title: Send invoices, start: -82d 16:00, minutes: 45, repeat: FREQ=MONTHLY }
    - { title: Label review, start: -4d 14:00, minutes: 90, location: Studio }
    - { title: Paint the midnight zone, start: -3d 10:30, minutes: 180, location: Harbour Museum }
    - { title: Call with Greta, start: -2d 11:00, minutes: 45 }
    - { title: Mock-up with Inês, start: -1d 14:00, minutes: 90, location: Harbour Museum }
    - title: Lighting test
      start: +0d 10:30
      minutes: 120
      location: Harbour Museum, lower gallery
      notes: Bring the lux meter and the red torch.
      reminder_minutes: 30
      attendees: { theo: ACCEPTED }
    - { title: Press check, start: +0d 11:30, minutes: 90, location: Inkwell Print }
    - { title: Interview with Dara, start: +0d 15:30, minutes: 45, reminder_minutes: 10 }
    - { title: Sound check, start: +1d 18:00, minutes: 120, location: Harbour Museum }
    - { title: Visit the Seed Library, start: +2d 11:00, minutes: 90, location: Old tram depot }
    - title: Hang the squid
      start: +3d 10:00
      minutes: 240
      reminder_minutes: 60
      attendees: { theo: ACCEPTED, noor: ACCEPTED, ines: TENTATIVE }
    - { title: Cake (secret), start: +3d 13:00, minutes: 45, location: Behind the squid }
    - { title: Installation, day: 8, day_count: 4 }
    - title: Deep Light opens
      start: +13d 18:30
      minutes: 180
      location: Harbour Museum
      attendees: { ines: ACCEPTED, amara: ACCEPTED, greta: TENTATIVE, harriet: NEEDS-ACTION, yuki: DECLINED }
    - { title: Class 4M visit, start: +17d 10:00, minutes: 120 }
    - { title: Spaces Conference, day: 45, day_count: 3, location: Rotterdam }
- id: personal
  name: Personal
  color: '#F59E42'
  events:
    - { title: Sea swim, start: -55d 07:10, minutes: 50, repeat: FREQ=WEEKLY, location: The slipway }
    - { title: Choir, start: -58d 19:00, minutes: 90, repeat: FREQ=WEEKLY;INTERVAL=2 }
    - { title: Theo’s birthday, day: 3, day_count: 1, repeat: FREQ=YEARLY }
    - { title: Dentist, start: +4d 08:30, minutes: 30, reminder_minutes: 60 }
    - { title: Gull Island, day: 5, day_count: 1 }
    - { title: Lunch at Mum’s, start: +6d 12:30, minutes: 150, notes: Bring pasta. }
    - { title: Feed Cleo’s cat, day: -2, day_count: 2 }
