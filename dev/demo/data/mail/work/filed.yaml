- subject: Crates from Bergen
  participants: [otto, sam]
  mailbox: Archive
  messages:
    - from: otto
      at: -34d 08:12
      text: Customs would like to know if the giant isopod is alive.
    - from: sam
      at: -34d 08:30
      text: Resin. Please thank them for the compliment.
    - from: otto
      at: -33d 14:02
      text: Cleared. All four crates arrive tomorrow.
- subject: Window cleaning
  participants: [landlord, sam]
  mailbox: Archive
  messages:
    - from: landlord
      at: -21d 09:00
      text: The window cleaners come next week. Please move anything that might alarm them.

- subject: Receipt 20418
  participants: [hardware, sam]
  mailbox: Receipts
  messages:
    - from: hardware
      at: -3d 16:10
      unread: true
      text: Thanks for your order of steel cable, shackles and very black paint.
      attachments: [receipt-20418.pdf]
- subject: Your statement is ready
  participants: [bank, sam]
  mailbox: Receipts
  messages:
    - from: bank
      at: -8d 06:00
      text: The monthly statement for your account ending 4471 is ready in online banking.

- subject: An exhibition with no lights
  participants: [ines, sam]
  mailbox: Projects/Deep Light
  messages:
    - from: ines
      at: -140d 10:30
      text: An odd question. Could you design an exhibition where the exhibits are the only light?
    - from: sam
      at: -140d 10:41
      text: I have waited my whole career for this email.

- subject: CONGRATULATIONS!!! You have been selected
  participants: [lottery, sam]
  mailbox: Junk
  messages:
    - from: lottery
      at: -1d 03:14
      unread: true
      text: Your address has won 2,500,000 in a draw that you did not enter. A small handling fee applies.
- subject: Your mailbox will be closed in 24 hours
  participants: [phisher, sam]
  mailbox: Junk
  messages:
    - { from: phisher, at: -2d 04:40, unread: true, newsletter: mailbox-alert }
- subject: Quick question
  participants: [marketer, studio]
  mailbox: Junk
  messages:
    - from: marketer
      at: -5d 05:05
      text: Hi FIRST_NAME, I love what you’re doing at COMPANY. Got 15 minutes?
