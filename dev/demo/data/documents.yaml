# Attachments. A string is a text file; a mapping is laid out as a PDF.
deep-light-plan.pdf:
  issuer: Harbour Museum
  title: 'Deep Light: gallery plan'
  picture: moon-jellies.png
  rows:
    - [Room, Light level]
    - [The surface, 200 lux]
    - [The twilight zone, 40 lux]
    - [The midnight zone, 10 lux]
    - [The jellyfish room, 5 lux]
  note: Approved by the trustees, including the illuminated handrail.
Angebot-Vitrinen.pdf:
  issuer: Glaswerk Jena GmbH
  title: Angebot 7731
  rows:
    - [Position, Betrag]
    - ['6 Vitrinen, entspiegelt', 14.400 EUR]
    - [Lieferung und Aufbau, 1.850 EUR]
    - [Gesamt, 16.250 EUR]
  note: Gültig für 30 Tage.
quarterly-summary.pdf:
  issuer: Bell & Co Accountants
  title: 'Lantern Studio: quarterly summary'
  rows:
    - [Item, Amount]
    - [Fees, '£86,400']
    - [Materials, '£23,150']
    - [Salaries and rent, '£48,900']
    - [Profit before tax, '£14,350']
  note: Draft for your approval.
ferry-ticket.pdf:
  issuer: Saltmarsh Ferries
  title: Westport to Gull Island
  picture: dawn-sea.png
  rows:
    - [Booking, SF-58213]
    - [Departure, '{{ weekday(5) }}, 08:40']
    - [Passengers, 1 adult and 1 bicycle]
  note: Please be at the slipway 15 minutes before departure.
receipt-20418.pdf:
  issuer: Bolt & Bracket
  title: Receipt 20418
  rows:
    - [Item, Amount]
    - ['Steel cable, 40 m', '£62.00']
    - [12 shackles, '£31.20']
    - ['Matt black paint, 20 l', '£148.00']
    - [Total, '£241.20']
  note: Paid by card. Thank you.
cue-sheet.txt: |
  DEEP LIGHT: SOUND CUES

  00:00  Gulls and rigging at the entrance
  01:30  The surface closes overhead
  03:10  Snapping shrimp, left to right
  05:45  Humpback, under the floor
  08:00  Silence (please do not report this as a fault)
expenses.csv: |
  Item,Supplier,Amount
  Glowing rope (11 m),Mingguang Lighting,412.00
  Chicken wire,Bolt & Bracket,96.40
  Coffee,Kiln Coffee,127.50
