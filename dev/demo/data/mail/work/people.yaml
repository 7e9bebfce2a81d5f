- subject: The jellyfish room
  participants: [ines, sam]
  messages:
    - from: ines
      at: -1d 15:48
      text: I stood in the mock-up for ten minutes and forgot I had a meeting. Could we go darker still?
    - from: sam
      at: -1d 16:20
      text: That’s the best review we’ve ever had. We can drop to 5 lux if the handrail glows.
    - from: ines
      at: -14m
      unread: true
      text: The trustees said yes to the glowing handrail! Signed plan attached.
      attachments: [deep-light-plan.pdf]
- subject: 'Invitation: Walk-through in the dark'
  participants: [ines, sam]
  messages:
    - from: ines
      at: -9m
      unread: true
      text: Come and see it with the lights off
      invitation: walk-through

- subject: Whale song, second mix
  participants: [amara, sam]
  messages:
    - from: amara
      at: -2d 11:05
      text: I slowed the humpback down by a third and put it under the floor. You’ll feel it before you hear it.
      attachments: [cue-sheet.txt]
    - from: sam
      at: -2d 11:42
      text: Played it in the studio. Theo’s coffee walked off the desk.
    - from: amara
      at: -75m
      text: Perfect, that’s the level. When can I try it in the real room?
    - from: sam
      at: -52m
      text: It’s all yours from six tomorrow 🐋

- subject: A small exhibition about seeds?
  participants: [rosa, studio]
  messages:
    - from: rosa
      at: -4d 10:12
      text: |-
        Hello,

        We look after 4,000 kinds of vegetable seed in an old tram depot, and almost nobody knows. Would you take on a very small exhibition with a very small budget?

        Rosa
    - from: studio
      at: -4d 14:30
      text: Small is our favourite size. Which one would you save first in a fire?
    - from: rosa
      at: -128m
      unread: true
      text: A speckled bean called Dragon’s Tongue. Come and meet it.

- subject: Poster proof
  participants: [felix, sam]
  messages:
    - from: sam
      at: -3d 09:20
      text: Felix, can you get the blue any deeper without losing the tentacles?
    - from: felix
      at: -1d 17:35
      flagged: true
      text: Two passes of blue, fresh off the press. What do you think?
      inline_picture: poster.png

- subject: クラゲの映像について
  participants: [yuki, sam]
  messages:
    - from: sam
      at: -3d 08:15
      text: Yuki, may we show your moon jelly footage on the big wall?
    - from: yuki
      at: -1d 07:02
      text: |-
        もちろんです！ミズクラゲの写真もお送りします。

        Of course! Here are two stills from last night.
      attachments: [moon-jellies.png, sea-nettles.png]

- subject: Notes on the label text
  participants: [harriet, sam]
  messages:
    - from: sam
      at: -6d 13:00
      text: Harriet, would you check our labels for crimes against biology?
    - from: harriet
      at: -2d 18:24
      flagged: true
      text: |-
        Dear Sam,

        Only misdemeanours. I read all forty on the train and missed my stop, so you are doing something right. My notes follow, room by room.

        THE TWILIGHT ZONE

        You say that sunlight “runs out” at 200 metres. It fades. There is too little for plants below that depth, but an animal with good eyes can still tell day from night at nearly a thousand. This matters for the next label, because the hatchetfish lights its belly to match that faint glow and erase its own shadow.

        Please keep the sentence about the nightly migration. Every evening an unimaginable weight of small animals swims up to feed, and every dawn it sinks again. Early sonar operators took it for the sea floor and could not understand why the bottom kept moving.

        THE MIDNIGHT ZONE

        The anglerfish does not make her own light. Bacteria do it for her, in exchange for board and lodging. Children adore this, in my experience, and they adore the fate of the male even more. I leave it to you how much of that to print.

        The dragonfish deserves a better spot. Nearly everything down there sees only blue, and it has evolved a red lamp. In effect it hunts with a torch that nobody else can see.

        THE JELLYFISH ROOM

        Comb jellies are not jellyfish, and their rainbows are not bioluminescence: the rows of beating hairs scatter the light of the camera. Many do glow as well, but in blue-green and only in the dark. I am afraid that label needs rewriting from the top.

        Moon jellies, for all their beauty, do not glow at all. Keep them, but call them lit and not luminous.

        SMALLER THINGS

        1. Luciferin is the fuel and luciferase is the enzyme. Label 22 has them the wrong way round.
        2. “Octopuses” is correct. Do not let the trustees tell you otherwise.
        3. The vampire squid eats drifting debris. It is the gentlest animal in the building.

        Lastly, you asked what I would want a visitor to remember. It is this: making light is not a rare trick. In the largest habitat on Earth most animals do it. We are the odd ones, sitting here in the sun.

        With warm wishes,
        Harriet
    - from: sam
      at: -2d 18:58
      text: Your last paragraph is going on the exit wall, if you’ll let us.

- subject: Angebot für die Vitrinen
  participants: [greta, sam]
  messages:
    - from: greta
      at: -5d 09:41
      text: Guten Tag Sam, anbei unser Angebot für sechs entspiegelte Vitrinen. Schöne Grüße aus Jena!
      attachments: [Angebot-Vitrinen.pdf]
    - from: sam
      at: -5d 12:10
      text: Vielen Dank! Is the glass really invisible?
    - from: greta
      at: -3d 08:03
      text: Our director walked into it twice on Monday.

- subject: Ескізи вудильника
  participants: [olena, studio]
  messages:
    - from: olena
      at: -3d 16:44
      text: Привіт, Семе! Вудильник вийшов надто милим. Додати зубів?
    - from: studio
      at: -3d 17:02
      text: Так! More teeth, same smile.

- subject: ترجمة لوحات المعرض
  participants: [layla, sam]
  messages:
    - from: layla
      at: -4d 12:26
      text: مرحباً سام، انتهيت من ترجمة اللوحات. أقترح أن يكون العنوان «ضوء الأعماق».

- subject: Quarterly figures
  participants: [marcus, sam]
  messages:
    - from: marcus
      at: -5d 15:15
      text: A good quarter. One query before I file. Is “eleven metres of glowing rope” equipment or entertainment?
      attachments: [quarterly-summary.pdf, expenses.csv]
    - from: sam
      at: -5d 15:40
      text: Honestly, both. Put it under equipment.

- subject: Questions from Year 4
  participants: [tilda, studio]
  messages:
    - from: tilda
      at: -6d 14:05
      text: |-
        Class 4M have some questions before their visit:

        1. Do fish know they are wet?
        2. Will it be dark enough to be scary?
        3. Can Oliver bring his own torch?
    - from: studio
      at: -6d 16:30
      text: |-
        1. We’re asking a professor.
        2. Just the right amount.
        3. Only if it’s red. He’ll find out why.

- subject: Interview for the spring issue
  participants: [dara, studio]
  messages:
    - from: dara
      at: -7d 10:50
      text: We’re doing six pages on designing for darkness. Could I borrow you for half an hour?
    - from: studio
      at: -7d 13:12
      text: Gladly. Good luck to your photographer.

- subject: Access review
  participants: [ravi, sam]
  messages:
    - from: ravi
      at: -8d 11:20
      text: The route works well. Add a bench after the second turn, so that eyes get a minute to adjust. My checklist is at https://openaccess.example/dark-rooms

- subject: LED 样品已寄出
  participants: [wei, sam]
  messages:
    - from: wei
      at: -9d 06:30
      text: Sam 你好，470 纳米的蓝色灯带样品今天已经寄出，预计五天后到达。

- subject: First week
  participants: [juno, sam]
  messages:
    - from: juno
      at: -10d 17:45
      text: Thank you for a lovely first week. Is it normal to go home covered in glitter?
    - from: sam
      at: -10d 17:52
      text: It’s phosphor, and yes. Try turning the bathroom light off.

- subject: Καλή επιτυχία!
  participants: [eleni, sam]
  messages:
    - from: eleni
      at: -12d 09:09
      text: Καλή επιτυχία με την έκθεση! If it ever tours, Thessaloniki has a dark warehouse waiting.

- subject: Ideas from the bus
  participants: [sam]
  messages:
    - from: sam
      to: [sam]
      at: -4d 08:21
      text: |-
        Tickets that glow after a minute in your pocket
        Depth markers on the stairs, 100 m a step
        Buy milk

- subject: Loading bay
  participants: [ben, sam]
  messages:
    - from: ben
      at: -2d 09:34
      text: The goods lift takes 2.4 metres. Your drawing says the squid is 7. I await your thoughts.
    - from: sam
      at: -2d 10:02
      mailbox: Drafts
      text: Good news, Ben. The squid comes apart
